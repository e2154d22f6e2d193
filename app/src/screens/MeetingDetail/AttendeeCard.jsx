import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Chip } from '../../components/Chip.jsx';
import { MemberAvatar } from '../../components/MemberAvatar.jsx';
import { SPACING } from '../../constants/layout.js';
import { ATTENDEE_RESPONSE_CHIPS } from '../../constants/meetingLabels.js';
import { useMembers } from '../../hooks/useMembers.js';
import { compareNames } from '../../utils/compareNames.js';
import { formatMemberName } from '../../utils/textFormats.js';

const COLLAPSED_ROW_COUNT = 10;
// The rows are not virtualised, and a meeting can have 500.
const ROW_COUNT_INCREMENT = 50;
const ORGANISER_CHIP = { label: 'Organiser', tone: 'info' };

function ParticipantRow({ member, chip }) {
    return (
        <View role="listitem" style={styles.row}>
            <MemberAvatar member={member} />
            <AppText variant="bodyMedium" style={styles.name}>
                {formatMemberName(member)}
            </AppText>
            <Chip {...chip} />
        </View>
    );
}

/** Returns `[response, attendees]` for each response that somebody gave, with the attendees in name order. */
function groupAttendees(attendees, membersById) {
    function getName(attendee) {
        return formatMemberName(membersById.get(attendee.member_id));
    }
    const sortedAttendees = [...attendees].sort((left, right) => compareNames(getName(left), getName(right)));
    return Object.keys(ATTENDEE_RESPONSE_CHIPS)
        .map((response) => [response, sortedAttendees.filter((attendee) => attendee.response === response)])
        .filter(([, group]) => group.length > 0);
}

export function AttendeeCard({ meeting }) {
    const { membersById } = useMembers();
    const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
    const groups = useMemo(() => groupAttendees(meeting.attendees, membersById), [meeting.attendees, membersById]);
    const attendees = groups.flatMap(([, group]) => group);
    return (
        <Card title="Attendees">
            <AppText variant="caption" color="textSecondary" style={styles.summary}>
                {groups.map(([response, group]) => `${group.length} ${response}`).join(' · ')}
            </AppText>
            <View role="list" style={styles.list}>
                <ParticipantRow member={membersById.get(meeting.organiser_id)} chip={ORGANISER_CHIP} />
                {attendees.slice(0, rowLimit).map(({ member_id: memberId, response }) => (
                    <ParticipantRow
                        key={memberId}
                        member={membersById.get(memberId)}
                        chip={ATTENDEE_RESPONSE_CHIPS[response]}
                    />
                ))}
            </View>
            {attendees.length > rowLimit && (
                <AppButton
                    variant="text"
                    label={`Show more (${attendees.length - rowLimit})`}
                    onPress={() => setRowLimit(rowLimit + ROW_COUNT_INCREMENT)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { marginTop: -SPACING.md },
    list: { gap: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    name: { flex: 1 },
});
