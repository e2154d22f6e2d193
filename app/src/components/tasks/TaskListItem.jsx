import { isTaskOpen, isPastDue } from '@crewdue/domain/tasks/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { TASK_PRIORITY_CHIPS } from '../../constants/taskLabels.js';
import { formatTaskDueTime, getTaskProjectName } from '../../utils/taskFormats.js';
import { summariseMemberNames } from '../../utils/textFormats.js';
import { AppIcon } from '../AppIcon.jsx';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Chip, ChipRow, PendingMark } from '../Chip.jsx';
import { AvatarStack } from '../MemberAvatar.jsx';
import { Touchable } from '../Touchable.jsx';
import { TaskStateButton } from './TaskStateButton.jsx';

function TaskAttribute({ icon, text, color = 'textSecondary', numberOfLines }) {
    return (
        <View style={styles.attribute}>
            <AppIcon name={icon} size={13} color={color} />
            <AppText variant="caption" color={color} numberOfLines={numberOfLines} style={styles.attributeText}>
                {text}
            </AppText>
        </View>
    );
}

/** A task's card in a list. It opens the task, and its state chip opens the state picker. */
export const TaskListItem = memo(function TaskListItem({ task, now, membersById, projectsById }) {
    const navigation = useNavigation();
    const isOverdue = isPastDue(task, now);
    const projectName = getTaskProjectName(task, projectsById);

    function openTask() {
        navigation.navigate('TaskDetail', { taskId: task.id });
    }

    return (
        <Card testID="task-list-item" style={styles.card}>
            <Touchable onPress={openTask} style={styles.summary}>
                <AppText variant="bodyStrong" color={isTaskOpen(task) ? 'text' : 'textSecondary'} numberOfLines={2}>
                    {task.title}
                </AppText>
                <ChipRow style={styles.attributes}>
                    <TaskAttribute
                        icon={isOverdue ? 'alert-circle' : 'clock'}
                        color={isOverdue ? 'danger' : undefined}
                        text={formatTaskDueTime(task, now)}
                    />
                    {projectName && <TaskAttribute icon="folder" text={projectName} numberOfLines={1} />}
                    {task.is_pending && <PendingMark />}
                </ChipRow>
            </Touchable>
            <View style={styles.footer}>
                <TaskStateButton task={task} />
                <Pressable accessible={false} tabIndex={-1} onPress={openTask} style={styles.footerDetails}>
                    <Chip {...TASK_PRIORITY_CHIPS[task.priority]} />
                    <View
                        accessible
                        role="img"
                        aria-label={`Assigned to ${summariseMemberNames(task.assignee_ids, membersById)}`}
                    >
                        <AvatarStack memberIds={task.assignee_ids} membersById={membersById} />
                    </View>
                </Pressable>
            </View>
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { gap: 0, padding: 0, paddingBottom: SPACING.xs },
    summary: { gap: 2, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
    attributes: { columnGap: SPACING.md, rowGap: 0 },
    attribute: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
    attributeText: { flexShrink: 1 },
    footer: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingLeft: SPACING.lg, paddingRight: SPACING.md },
    footerDetails: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
