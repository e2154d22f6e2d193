import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { describeError, describeFieldError } from '../utils/errorMessages.js';
import { useDiscardPrompt } from './useDiscardPrompt.jsx';

function selectChangedValues(values, savedValues) {
    return Object.fromEntries(
        Object.entries(values).filter(([field, value]) => JSON.stringify(value) !== JSON.stringify(savedValues[field])),
    );
}

/**
 * The state of the task and meeting editors: react-hook-form's methods, plus what EditorScreen renders.
 *
 * @param options.initialValues The item's saved values, or a new item's defaults. Read once, so a refresh changes nothing.
 * @param options.draft Values of a rejected write, which replace initial values as unsaved changes.
 * @param options.findFieldErrors `(values) => ({ field: code })`. Errors show as soon as a value changes, except that
 *     codes ending in "required" wait for the first save.
 * @param options.saveValues `async (values, changedValues)`. The screen closes when it resolves.
 */
export function useEditorForm({ initialValues, draft, findFieldErrors, saveValues }) {
    const [savedValues] = useState(initialValues);
    const [saveErrorMessage, setSaveErrorMessage] = useState(null);
    const isSaveAttemptedRef = useRef(false);
    const isSavingRef = useRef(false);

    function resolveValues(values) {
        const errorEntries = Object.entries(findFieldErrors(values))
            .filter(([, code]) => isSaveAttemptedRef.current || !code.endsWith('required'))
            .map(([field, code]) => [field, { type: code, message: describeFieldError(field, code) }]);
        return { values, errors: Object.fromEntries(errorEntries) };
    }

    const form = useForm({ defaultValues: { ...savedValues, ...draft }, resolver: resolveValues });
    const { control, subscribe, trigger } = form;
    const hasUnsavedChanges = useWatch({
        control,
        compute: (values) => Object.keys(selectChangedValues(values, savedValues)).length > 0,
    });
    const { discardDialog, closeWithoutPrompt } = useDiscardPrompt(hasUnsavedChanges);

    // Validate every field after each change: a new start time can fix or break the due time.
    useEffect(() => {
        let validatedJson;
        return subscribe({
            formState: { values: true },
            callback: ({ values }) => {
                if (JSON.stringify(values) !== validatedJson) {
                    validatedJson = JSON.stringify(values);
                    trigger();
                }
            },
        });
    }, [subscribe, trigger]);

    async function saveOnce(values) {
        // The flag stays set after a success, because the button is still pressable while the screen slides away.
        if (isSavingRef.current) {
            return;
        }
        isSavingRef.current = true;
        try {
            await saveValues(values, selectChangedValues(values, savedValues));
            closeWithoutPrompt();
        } catch (error) {
            isSavingRef.current = false;
            setSaveErrorMessage(describeError(error));
        }
    }

    function submitForm() {
        isSaveAttemptedRef.current = true;
        setSaveErrorMessage(null);
        return form.handleSubmit(saveOnce)();
    }

    return { ...form, submitForm, saveErrorMessage, discardDialog };
}
