import { useState } from 'react';
import { AppButton } from '../../components/AppButton.jsx';
import { ConfirmDialog } from '../../components/ConfirmDialog.jsx';
import { useIsOnline } from '../../hooks/useConnection.js';
import { usePendingWriteCount } from '../../hooks/usePendingWrites.js';
import { useSession } from '../../hooks/useSession.js';
import { formatQuantity } from '../../utils/textFormats.js';

function describeSignOutRisk(pendingWriteCount, isOnline) {
    if (pendingWriteCount === null) {
        return 'Changes that were waiting on this phone could not be read, and will be lost if you sign out now.';
    }
    if (pendingWriteCount > 0) {
        return `You have ${formatQuantity(pendingWriteCount, 'change')} waiting to sync, which will be lost if you sign out now.`;
    }
    return isOnline
        ? null
        : 'You will need a connection to sign in again, and pushes stop only once this app is back online.';
}

/** Signs out at once, unless that would discard queued writes or the member could not sign in again. */
export function SignOutButton() {
    const { signOut } = useSession();
    const warning = describeSignOutRisk(usePendingWriteCount(), useIsOnline());
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    return (
        <>
            <AppButton
                variant="danger"
                icon="log-out"
                label="Sign out"
                onPress={() => (warning ? setIsDialogOpen(true) : signOut())}
            />
            {isDialogOpen && (
                <ConfirmDialog
                    title="Sign out?"
                    message={warning ?? 'All your changes are now saved.'}
                    confirmLabel="Sign out"
                    cancelLabel="Stay signed in"
                    isDestructive
                    onConfirm={signOut}
                    onCancel={() => setIsDialogOpen(false)}
                />
            )}
        </>
    );
}
