import { useState } from 'react';
import { AppButton } from '../../components/AppButton.jsx';
import { ConfirmDialog } from '../../components/ConfirmDialog.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { SheetOption } from '../../components/SheetOption.jsx';
import { useWriteActions } from '../../hooks/useWriteActions.js';
import { reportWriteResult } from '../../utils/reportWriteResult.js';

const CONFIRMATIONS = {
    held: { title: 'Mark as held?', confirmLabel: 'Mark as held', cancelLabel: 'Not yet' },
    cancelled: {
        title: 'Cancel this meeting?',
        confirmLabel: 'Cancel meeting',
        cancelLabel: 'Keep it',
        isDestructive: true,
    },
};

function MeetingStateSheet({ meeting, onPostpone, onClose }) {
    const { enqueueMeetingEdit } = useWriteActions();
    const [finalState, setFinalState] = useState(null);

    function confirmFinalState() {
        reportWriteResult(enqueueMeetingEdit(meeting, { state: finalState }));
        onClose();
    }

    function startPostponement() {
        onClose();
        onPostpone();
    }

    return (
        <Sheet title="Change state" subtitle={meeting.title} onClose={onClose}>
            <SheetOption
                label="Mark as held"
                description="It took place"
                icon="check"
                tone="success"
                onPress={() => setFinalState('held')}
            />
            <SheetOption
                label="Postpone"
                description="Choose new times"
                icon="clock"
                tone="warning"
                onPress={startPostponement}
            />
            <SheetOption
                label="Cancel meeting"
                description="It won’t take place"
                icon="slash"
                tone="muted"
                onPress={() => setFinalState('cancelled')}
            />
            {finalState && (
                <ConfirmDialog
                    {...CONFIRMATIONS[finalState]}
                    message={`${meeting.attendees.length > 0 ? 'Attendees will be told. ' : ''}This can’t be undone.`}
                    onConfirm={confirmFinalState}
                    onCancel={() => setFinalState(null)}
                />
            )}
        </Sheet>
    );
}

export function MeetingStateButton({ meeting, onPostpone }) {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <AppButton variant="secondary" label="Change state" onPress={() => setIsSheetOpen(true)} />
            {isSheetOpen && (
                <MeetingStateSheet meeting={meeting} onPostpone={onPostpone} onClose={() => setIsSheetOpen(false)} />
            )}
        </>
    );
}
