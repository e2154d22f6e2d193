import { findNextMeeting } from '@crewdue/domain/calendar/agenda';
import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useLocationList, useMeetingLocation } from '../../hooks/useLocations.js';
import { useMeetingList } from '../../hooks/useMeetings.js';
import { useMonthGrid } from '../../hooks/useMonthGrid.js';
import { useNow } from '../../hooks/useNow.js';
import { useSession } from '../../hooks/useSession.js';
import { useTaskListPrefetch } from '../../hooks/useTaskListPrefetch.js';
import { formatClockTime } from '../../utils/dateFormats.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Chip, ChipRow } from '../Chip.jsx';
import { Touchable } from '../Touchable.jsx';
import { LocationActionButtons } from './LocationActionButtons.jsx';
import { LocationLine } from './LocationLine.jsx';
import { MovedNotice } from './MovedNotice.jsx';

const COUNTDOWN_MINUTES = 60;

function describeTiming(meeting, now) {
    const minuteCount = differenceInMinutes(meeting.start_at, now, { roundingMethod: 'ceil' });
    if (minuteCount <= 0) {
        return { label: `Now, until ${formatClockTime(meeting.end_at)}`, tone: 'success' };
    }
    const startTime = formatClockTime(meeting.start_at);
    return {
        label: minuteCount < COUNTDOWN_MINUTES ? `${startTime}, in ${minuteCount} min` : `At ${startTime}`,
        tone: 'info',
    };
}

function NextMeetingContent({ meeting, now }) {
    const navigation = useNavigation();
    const parsedLocation = useMeetingLocation(meeting);
    return (
        <Card role="region" aria-label="Next meeting" style={styles.card}>
            <Touchable
                onPress={() => navigation.navigate('MeetingDetail', { meetingId: meeting.id })}
                style={styles.summary}
            >
                <ChipRow style={styles.labelRow}>
                    <AppText variant="captionMedium" color="textSecondary">
                        Next meeting
                    </AppText>
                    <Chip {...describeTiming(meeting, now)} />
                </ChipRow>
                <AppText variant="heading" numberOfLines={2}>
                    {meeting.title}
                </AppText>
                <LocationLine hidesAction parsedLocation={parsedLocation} />
            </Touchable>
            <MovedNotice meeting={meeting} now={now} />
            <LocationActionButtons actions={parsedLocation.actions.slice(0, 1)} />
        </Card>
    );
}

/** The member's meeting that is under way or later today; nothing when there is none. */
export const NextMeetingCard = memo(function NextMeetingCard() {
    const { member } = useSession();
    const now = useNow();
    const { meetingFilter, taskFilter } = useMonthGrid(now);
    // Reading the calendar's month and the location list from Home caches both for a first offline use.
    const { items } = useMeetingList(meetingFilter);
    useTaskListPrefetch(taskFilter);
    useLocationList();
    const meeting = findNextMeeting(items, member, now);
    return meeting && <NextMeetingContent meeting={meeting} now={now} />;
});

const styles = StyleSheet.create({
    card: { gap: SPACING.sm, paddingVertical: SPACING.md },
    summary: { gap: 2 },
    labelRow: { justifyContent: 'space-between' },
});
