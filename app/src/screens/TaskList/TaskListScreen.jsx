import { Card } from '../../components/Card.jsx';
import { Chip, ChipRow } from '../../components/Chip.jsx';
import { EmptyListMessage } from '../../components/EmptyListMessage.jsx';
import { Screen } from '../../components/Screen.jsx';
import { SectionedTaskList } from '../../components/tasks/SectionedTaskList.jsx';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useTaskFilterLabels } from '../../hooks/useTaskFilterLabels.js';
import { useTaskList } from '../../hooks/useTasks.js';
import { formatQuantity } from '../../utils/textFormats.js';

function formatListSize({ fetchedAt, items, hasMore }) {
    // Until the server has answered, `items` holds only the matches that other lists have cached.
    if (fetchedAt === null) {
        return 'Tasks';
    }
    return `${hasMore ? 'More than ' : ''}${formatQuantity(items.length, 'task')}`;
}

/** The tasks behind a figure of Home or Progress. */
export function TaskListScreen({ route }) {
    const { title, filter } = route.params;
    const closeScreen = useCloseScreen();
    const taskList = useTaskList(filter);
    const filterLabels = useTaskFilterLabels(filter);
    const emptyMessage = (
        <EmptyListMessage icon="check-square" title="No tasks match" actionLabel="Go back" onAction={closeScreen} />
    );
    return (
        <Screen title={title}>
            <SectionedTaskList taskList={taskList} emptyMessage={emptyMessage}>
                <Card title={formatListSize(taskList)}>
                    {filterLabels.length > 0 && (
                        <ChipRow>
                            {filterLabels.map(({ parameter, label }) => (
                                <Chip key={parameter} tone="info" label={label} />
                            ))}
                        </ChipRow>
                    )}
                </Card>
            </SectionedTaskList>
        </Screen>
    );
}
