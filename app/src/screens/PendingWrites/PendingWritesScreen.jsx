import { useState } from 'react';
import { AppButton } from '../../components/AppButton.jsx';
import { ConfirmDialog } from '../../components/ConfirmDialog.jsx';
import { EmptyListMessage } from '../../components/EmptyListMessage.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenList } from '../../components/ScreenContent.jsx';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useNow } from '../../hooks/useNow.js';
import { usePendingWrites } from '../../hooks/usePendingWrites.js';
import { enqueueToast } from '../../stores/toastStore.js';
import { listDependentWrites } from '../../stores/writes/queueTransitions.js';
import { describeError } from '../../utils/errorMessages.js';
import { describeWrite, formatChangeCount } from '../../utils/writeDescriptions.js';
import { QueuedWriteCard } from './QueuedWriteCard.jsx';

function describeDiscard(write, writes) {
    const dependentCount = listDependentWrites(writes, write).length;
    const dependents = dependentCount > 0 ? ` and ${formatChangeCount(dependentCount)} to it` : '';
    return `${describeWrite(write)}${dependents} will be removed from this phone.`;
}

export function PendingWritesScreen() {
    const { writes, rejectedWrites, lastFailure, retryNow, discardQueuedWrite, editAgain } = usePendingWrites();
    const isOnline = useIsOnline();
    const now = useNow();
    const [isRetrying, setIsRetrying] = useState(false);
    const [discardWriteId, setDiscardWriteId] = useState(null);
    const listedWrites = [...rejectedWrites, ...writes];
    // The dialog closes by itself if its write is sent in the meantime.
    const writeToDiscard = listedWrites.find(({ id }) => id === discardWriteId);

    async function retryWrites() {
        setIsRetrying(true);
        const error = await retryNow();
        setIsRetrying(false);
        if (error) {
            enqueueToast({ message: describeError(error) });
        }
    }

    function confirmDiscard() {
        setDiscardWriteId(null);
        discardQueuedWrite(writeToDiscard).catch((error) => enqueueToast({ message: describeError(error) }));
    }

    return (
        <Screen
            title="Unsynced changes"
            footer={
                writes.length > 0 && (
                    <AppButton icon="refresh-cw" label="Retry now" isBusy={isRetrying} onPress={retryWrites} />
                )
            }
        >
            <ScreenList
                data={listedWrites}
                keyExtractor={(write) => write.id}
                renderItem={({ item: write }) => (
                    <QueuedWriteCard
                        write={write}
                        failureCode={isOnline && lastFailure?.writeId === write.id ? lastFailure.code : null}
                        now={now}
                        onEditAgain={editAgain}
                        onDiscard={({ id }) => setDiscardWriteId(id)}
                    />
                )}
                ListEmptyComponent={
                    <EmptyListMessage
                        icon="check-circle"
                        tone="success"
                        title="Everything is synced"
                        message="Changes that you make offline wait here until they are sent."
                    />
                }
            />
            {writeToDiscard && (
                <ConfirmDialog
                    isDestructive
                    title="Discard this change?"
                    message={describeDiscard(writeToDiscard, writes)}
                    confirmLabel="Discard"
                    cancelLabel="Keep"
                    onConfirm={confirmDiscard}
                    onCancel={() => setDiscardWriteId(null)}
                />
            )}
        </Screen>
    );
}
