import { useFormState } from 'react-hook-form';
import { AppButton } from '../AppButton.jsx';
import { Notice } from '../Notice.jsx';
import { Screen } from '../Screen.jsx';
import { ScreenScrollView } from '../ScreenContent.jsx';

function EditorFooter({ form, warning }) {
    const { errors, isSubmitted } = useFormState({ control: form.control });
    const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;
    const errorMessage = hasFieldErrors ? 'Fix the errors above.' : form.saveErrorMessage;
    return (
        <>
            {errorMessage ? <Notice tone="error" message={errorMessage} /> : warning}
            <AppButton label="Save" onPress={form.submitForm} />
        </>
    );
}

/** The frame of an editor; `form` is the result of useEditorForm, and `children` are cards of fields. */
export function EditorScreen({ title, form, footerWarning, children, ...scrollViewProps }) {
    return (
        <Screen title={title} footer={<EditorFooter form={form} warning={footerWarning} />}>
            <ScreenScrollView {...scrollViewProps}>{children}</ScreenScrollView>
            {form.discardDialog}
        </Screen>
    );
}
