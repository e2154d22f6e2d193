import { useState } from 'react';
import { useCloseScreen } from '../hooks/useCloseScreen.js';
import { enqueueToast } from '../stores/toastStore.js';
import { describeError } from '../utils/errorMessages.js';
import { ConfirmDialog } from './ConfirmDialog.jsx';
import { IconButton } from './IconButton.jsx';

/** The Edit and Delete buttons of a detail screen's header. Delete asks first, awaits `onDelete`, then goes back. */
export function ItemEditActions({ noun, itemTitle, onEdit, onDelete }) {
    const closeScreen = useCloseScreen();
    const [isConfirming, setIsConfirming] = useState(false);

    async function confirmDeletion() {
        setIsConfirming(false);
        try {
            await onDelete();
            closeScreen();
        } catch (error) {
            enqueueToast({ message: describeError(error) });
        }
    }

    return (
        <>
            <IconButton icon="edit-2" label={`Edit ${noun}`} color="onGradient" onPress={onEdit} />
            <IconButton
                icon="trash-2"
                label={`Delete ${noun}`}
                color="onGradient"
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmDialog
                    isDestructive
                    title={`Delete this ${noun}?`}
                    message={`“${itemTitle}” will be removed for everyone. This can’t be undone.`}
                    confirmLabel="Delete"
                    onConfirm={confirmDeletion}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
