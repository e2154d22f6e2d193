import { isTaskOpen, isPastDue } from '@crewdue/domain/tasks/rules';
import { View } from 'react-native';
import { AppButton } from '../../components/AppButton.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Chip, ChipRow, PendingMark } from '../../components/Chip.jsx';
import { TaskStateButton } from '../../components/tasks/TaskStateButton.jsx';
import { TASK_PRIORITY_CHIPS } from '../../constants/taskLabels.js';
import { useWriteActions } from '../../hooks/useWriteActions.js';
import { formatElapsedTime } from '../../utils/dateFormats.js';
import { reportWriteResult } from '../../utils/reportWriteResult.js';

export function TaskSummaryCard({ task, now }) {
    const { enqueueTaskStateChange } = useWriteActions();
    const priorityChip = TASK_PRIORITY_CHIPS[task.priority];
    return (
        <Card>
            <View>
                <AppText selectable role="heading" aria-level={2} variant="subtitle">
                    {task.title}
                </AppText>
                <ChipRow>
                    <TaskStateButton task={task} />
                    <Chip tone={priorityChip.tone} label={`${priorityChip.label} priority`} />
                    {task.is_pending && <PendingMark />}
                </ChipRow>
                {Boolean(task.description) && <AppText selectable>{task.description}</AppText>}
            </View>
            {isPastDue(task, now) && (
                <ChipRow>
                    <Chip
                        tone="error"
                        icon="alert-circle"
                        label={`Overdue by ${formatElapsedTime(task.due_at, now) ?? 'less than a minute'}`}
                    />
                </ChipRow>
            )}
            {isTaskOpen(task) && (
                <AppButton
                    icon="check"
                    label="Mark done"
                    onPress={() => reportWriteResult(enqueueTaskStateChange(task, 'done'))}
                />
            )}
        </Card>
    );
}
