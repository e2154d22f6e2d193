import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmDialog } from '../components/ConfirmDialog.jsx';
import { useCloseScreen } from './useCloseScreen.js';

/**
 * Asks before the screen is left while `hasUnsavedChanges`. Returns the dialog element to render, and a function that
 * leaves without asking.
 */
export function useDiscardPrompt(hasUnsavedChanges) {
    const navigation = useNavigation();
    const closeScreen = useCloseScreen();
    const [preventedAction, setPreventedAction] = useState(null);
    const isPromptSkippedRef = useRef(false);

    usePreventRemove(hasUnsavedChanges, ({ data }) => {
        if (isPromptSkippedRef.current) {
            navigation.dispatch(data.action);
        } else {
            setPreventedAction(data.action);
        }
    });

    function closeWithoutPrompt() {
        isPromptSkippedRef.current = true;
        closeScreen();
    }

    function discardChanges() {
        setPreventedAction(null);
        navigation.dispatch(preventedAction);
    }

    const discardDialog = preventedAction && (
        <ConfirmDialog
            isDestructive
            title="Discard changes?"
            message="What you entered hasn’t been saved."
            cancelLabel="Keep editing"
            confirmLabel="Discard"
            onCancel={() => setPreventedAction(null)}
            onConfirm={discardChanges}
        />
    );
    return { discardDialog, closeWithoutPrompt };
}
