import { canEditMeeting, canRespondToMeeting } from '@crewdue/domain/meetings/permissions';
import { isMeetingFinal } from '@crewdue/domain/meetings/rules';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { ItemEditActions } from '../../components/ItemEditActions.jsx';
import { QueryFallback } from '../../components/QueryFallback.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenScrollView } from '../../components/ScreenContent.jsx';
import { useMeeting } from '../../hooks/useMeetings.js';
import { useNow } from '../../hooks/useNow.js';
import { useRefreshAll } from '../../hooks/useServerQuery.js';
import { useSession } from '../../hooks/useSession.js';
import { useWriteActions } from '../../hooks/useWriteActions.js';
import { AttendeeCard } from './AttendeeCard.jsx';
import { LocationCard } from './LocationCard.jsx';
import { MeetingSummaryCard } from './MeetingSummaryCard.jsx';
import { ResponseButtons } from './ResponseButtons.jsx';

export function MeetingDetailScreen({ navigation, route }) {
    const { meetingId } = route.params;
    const { member } = useSession();
    const { meeting, status, refresh } = useMeeting(meetingId);
    const { enqueueMeetingDelete } = useWriteActions();
    const refreshAll = useRefreshAll();
    const now = useNow();
    const isOrganiser = Boolean(meeting) && canEditMeeting(member, meeting);
    const canRespond = Boolean(meeting) && canRespondToMeeting(member, meeting) && !isMeetingFinal(meeting);

    function openEditor(draft) {
        navigation.navigate('MeetingEditor', { meetingId, draft });
    }

    const cardProps = { meeting, isOrganiser, now, onEdit: openEditor };
    return (
        <Screen
            title="Meeting"
            actions={
                isOrganiser && (
                    <ItemEditActions
                        noun="meeting"
                        itemTitle={meeting.title}
                        onEdit={() => openEditor()}
                        onDelete={() => enqueueMeetingDelete(meeting)}
                    />
                )
            }
            footer={canRespond && <ResponseButtons meeting={meeting} member={member} />}
        >
            <ScreenScrollView onRefresh={refreshAll}>
                {meeting ? (
                    <>
                        <MeetingSummaryCard {...cardProps} />
                        <LocationCard {...cardProps} />
                        {Boolean(meeting.notes) && (
                            <Card title="Notes">
                                <AppText selectable>{meeting.notes}</AppText>
                            </Card>
                        )}
                        {meeting.attendees.length > 0 && <AttendeeCard meeting={meeting} />}
                    </>
                ) : (
                    <QueryFallback status={status} onRetry={refresh} />
                )}
            </ScreenScrollView>
        </Screen>
    );
}
