import { isMeetingFinal } from '@crewdue/domain/meetings/rules';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Chip, ChipRow, PendingMark } from '../../components/Chip.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { MEETING_STATE_CHIPS } from '../../constants/meetingLabels.js';
import { formatDayAndTime, formatTimeRange } from '../../utils/dateFormats.js';
import { MeetingStateButton } from './MeetingStateButton.jsx';

function describeRescheduling({ start_at: startAt, previous_start_at: previousStartAt }, now) {
    const verb = previousStartAt < startAt ? 'Postponed' : 'Brought forward';
    return `${verb} from ${formatDayAndTime(previousStartAt, now)}`;
}

export function MeetingSummaryCard({ meeting, isOrganiser, now, onEdit }) {
    const isFinal = isMeetingFinal(meeting);
    return (
        <Card>
            <AppText selectable role="heading" aria-level={2} variant="subtitle">
                {meeting.title}
            </AppText>
            <ChipRow>
                <Chip {...MEETING_STATE_CHIPS[meeting.state]} />
                {meeting.previous_start_at && !isFinal && (
                    <Chip tone="warning" label={describeRescheduling(meeting, now)} />
                )}
                {meeting.attendees.length === 0 && <Chip icon="user" label="Personal appointment" />}
                {meeting.is_pending && <PendingMark />}
            </ChipRow>
            <DetailRow icon="clock" label="When" value={formatTimeRange(meeting.start_at, meeting.end_at, now)} />
            {isOrganiser && !isFinal && (
                <MeetingStateButton meeting={meeting} onPostpone={() => onEdit({ state: 'postponed' })} />
            )}
        </Card>
    );
}
