import { useState } from 'react';
import { AppButton } from '../../components/AppButton.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { SheetOption } from '../../components/SheetOption.jsx';
import { MEETING_STATE_CHIPS } from '../../constants/meetingLabels.js';
import { useWriteActions } from '../../hooks/useWriteActions.js';
import { reportWriteResult } from '../../utils/reportWriteResult.js';

const STATE_OPTIONS = {
    held: { label: 'Mark as held', description: 'It took place', icon: 'check' },
    postponed: { label: 'Postpone', description: 'Choose new times', icon: 'clock' },
    cancelled: { label: 'Cancel meeting', description: 'It won’t take place', icon: 'slash' },
};

function MeetingStateSheet({ meeting, onPostpone, onClose }) {
    const { enqueueMeetingEdit } = useWriteActions();
    const [finalState, setFinalState] = useState(null);

    function selectState(state) {
        if (state === 'postponed') {
            onClose();
            onPostpone();
        } else {
            setFinalState(state);
        }
    }

    function confirmFinalState() {
        reportWriteResult(enqueueMeetingEdit(meeting, { state: finalState }));
        onClose();
    }

    if (finalState) {
        const { label } = STATE_OPTIONS[finalState];
        return (
            <Sheet title={`${label}?`} subtitle={meeting.title} onClose={onClose}>
                <AppText>{`${meeting.attendees.length > 0 ? 'Attendees will be told. ' : ''}This can’t be undone.`}</AppText>
                <AppButton
                    variant={finalState === 'cancelled' ? 'danger' : 'primary'}
                    label={label}
                    onPress={confirmFinalState}
                />
                <AppButton variant="secondary" label="Keep it scheduled" onPress={onClose} />
            </Sheet>
        );
    }
    return (
        <Sheet title="Change state" subtitle={meeting.title} onClose={onClose}>
            {Object.entries(STATE_OPTIONS).map(([state, option]) => (
                <SheetOption
                    key={state}
                    {...option}
                    tone={MEETING_STATE_CHIPS[state].tone}
                    onPress={() => selectState(state)}
                />
            ))}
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
