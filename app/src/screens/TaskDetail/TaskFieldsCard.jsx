import { isTaskCompletedOnTime, isPastDue } from '@crewdue/domain/tasks/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { MemberAvatar } from '../../components/MemberAvatar.jsx';
import { SPACING } from '../../constants/layout.js';
import { formatDayAndTime } from '../../utils/dateFormats.js';
import { getTaskProjectName } from '../../utils/taskFormats.js';
import { formatMemberName } from '../../utils/textFormats.js';

const COLLAPSED_ASSIGNEE_COUNT = 5;

export function TaskFieldsCard({ task, membersById, projectsById, now }) {
    const [assigneeLimit, setAssigneeLimit] = useState(COLLAPSED_ASSIGNEE_COUNT);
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
                {task.assignee_ids.slice(0, assigneeLimit).map((memberId) => (
                    <View key={memberId} style={styles.assignee}>
                        <MemberAvatar member={membersById.get(memberId)} size={26} />
                        <AppText variant="bodyMedium" style={styles.assigneeName}>
                            {formatMemberName(membersById.get(memberId))}
                        </AppText>
                    </View>
                ))}
                {task.assignee_ids.length > assigneeLimit && (
                    <AppButton
                        variant="text"
                        label={`Show all ${task.assignee_ids.length}`}
                        onPress={() => setAssigneeLimit(Infinity)}
                        style={styles.expandButton}
                    />
                )}
            </DetailRow>
            <DetailRow icon="folder" label="Project" value={getTaskProjectName(task, projectsById) ?? 'No project'} />
            <DetailRow icon="user" label="Created by" value={formatMemberName(membersById.get(task.creator_id))} />
        </Card>
    );
}

const styles = StyleSheet.create({
    assignee: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xs },
    assigneeName: { flex: 1 },
    expandButton: { alignSelf: 'flex-start', marginLeft: -SPACING.sm },
});
