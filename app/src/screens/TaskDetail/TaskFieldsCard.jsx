import { isTaskCompletedOnTime, isPastDue } from '@crewdue/domain/tasks/rules';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { MemberAvatar } from '../../components/MemberAvatar.jsx';
import { SPACING } from '../../constants/layout.js';
import { formatDayAndTime } from '../../utils/dateFormats.js';
import { getTaskProjectName } from '../../utils/taskFormats.js';
import { formatMemberName } from '../../utils/textFormats.js';

export function TaskFieldsCard({ task, membersById, projectsById, now }) {
    return (
        <Card>
            {task.start_at && (
                <DetailRow icon="play-circle" label="Start" value={formatDayAndTime(task.start_at, now)} />
            )}
            <DetailRow
                icon="clock"
                label="Due"
                value={formatDayAndTime(task.due_at, now)}
                valueColor={isPastDue(task, now) ? 'danger' : 'text'}
            />
            {task.completed_at && (
                <DetailRow
                    icon="check-circle"
                    label="Completed"
                    value={`${formatDayAndTime(task.completed_at, now)} · ${isTaskCompletedOnTime(task) ? 'on time' : 'late'}`}
                />
            )}
            <DetailRow icon="users" label="Assigned to">
                {task.assignee_ids.map((memberId) => (
                    <View key={memberId} style={styles.assignee}>
                        <MemberAvatar member={membersById.get(memberId)} size={26} />
                        <AppText variant="bodyMedium" style={styles.assigneeName}>
                            {formatMemberName(membersById.get(memberId))}
                        </AppText>
                    </View>
                ))}
            </DetailRow>
            <DetailRow icon="folder" label="Project" value={getTaskProjectName(task, projectsById) ?? 'No project'} />
            <DetailRow icon="user" label="Created by" value={formatMemberName(membersById.get(task.creator_id))} />
        </Card>
    );
}

const styles = StyleSheet.create({
    assignee: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xs },
    assigneeName: { flex: 1 },
});
