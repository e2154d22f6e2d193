import { findMemberResponse, isAttendingMeeting } from '@crewdue/domain/calendar/agenda';
import { listOverlappedDayKeys } from '@crewdue/domain/calendar/days';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Chip, ChipRow, PendingMark } from '../../components/Chip.jsx';
import { LocationLine } from '../../components/meetings/LocationLine.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { RADII, SPACING } from '../../constants/layout.js';
import { ATTENDEE_RESPONSE_CHIPS, MEETING_STATE_CHIPS } from '../../constants/meetingLabels.js';
import { useMeetingLocation } from '../../hooks/useLocations.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { formatClockTime, formatTimeRange } from '../../utils/dateFormats.js';

const RESPONSE_CHIPS = {
    declined: ATTENDEE_RESPONSE_CHIPS.declined,
    pending: { label: 'Needs your reply', tone: 'info' },
};

export const MeetingListItem = memo(function MeetingListItem({ meeting, member, now }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const parsedLocation = useMeetingLocation(meeting);
    const isAttending = isAttendingMeeting(meeting, member);
    const color = isAttending ? 'text' : 'textSecondary';
    const chip =
        meeting.state === 'scheduled'
            ? RESPONSE_CHIPS[findMemberResponse(meeting, member)]
            : MEETING_STATE_CHIPS[meeting.state];

    return (
        <Card testID="meeting-list-item" style={styles.card}>
            <Touchable
                onPress={() => navigation.navigate('MeetingDetail', { meetingId: meeting.id })}
                style={styles.row}
            >
                <View style={styles.times}>
                    <AppText variant="bodyStrong" color={color}>
                        {formatClockTime(meeting.start_at)}
                    </AppText>
                    <AppText variant="caption" color="textSecondary">
                        {formatClockTime(meeting.end_at)}
                    </AppText>
                </View>
                <View style={[styles.stripe, isAttending && styles.activeStripe]} />
                <View style={styles.details}>
                    <AppText
                        variant="bodyStrong"
                        color={color}
                        numberOfLines={2}
                        style={!isAttending && styles.struckTitle}
                    >
                        {meeting.title}
                    </AppText>
                    {listOverlappedDayKeys(meeting).length > 1 && (
                        <AppText variant="caption" color="textSecondary">
                            {formatTimeRange(meeting.start_at, meeting.end_at, now)}
                        </AppText>
                    )}
                    <LocationLine parsedLocation={parsedLocation} />
                    {(chip || meeting.is_pending) && (
                        <ChipRow style={styles.chips}>
                            {chip && <Chip {...chip} />}
                            {meeting.is_pending && <PendingMark />}
                        </ChipRow>
                    )}
                </View>
            </Touchable>
        </Card>
    );
});

const useStyles = createStylesHook((colors) => ({
    card: { padding: 0 },
    row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    times: { minWidth: 42, gap: 2 },
    stripe: { width: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
    activeStripe: { backgroundColor: colors.primary },
    details: { flex: 1, gap: 2 },
    struckTitle: { textDecorationLine: 'line-through' },
    chips: { marginTop: SPACING.xs },
}));
