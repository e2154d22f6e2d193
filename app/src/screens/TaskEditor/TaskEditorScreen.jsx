import { useState } from 'react';
import { QueryFallback } from '../../components/QueryFallback.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenScrollView } from '../../components/ScreenContent.jsx';
import { useTask } from '../../hooks/useTasks.js';
import { TaskEditor } from './TaskEditor.jsx';

function SavedTaskEditor({ taskId, draft }) {
    const { task, status, refresh } = useTask(taskId);
    // The edit is based on the task as first shown, so that a colleague's later edit conflicts instead of being lost.
    const [openedTask, setOpenedTask] = useState(task);
    if (task && !openedTask) {
        setOpenedTask(task);
    }
    if (openedTask) {
        return <TaskEditor task={openedTask} draft={draft} />;
    }
    return (
        <Screen title="Edit task">
            <ScreenScrollView>
                <QueryFallback status={status} onRetry={refresh} />
            </ScreenScrollView>
        </Screen>
    );
}

export function TaskEditorScreen({ route }) {
    const { taskId, draft } = route.params ?? {};
    return taskId ? <SavedTaskEditor taskId={taskId} draft={draft} /> : <TaskEditor draft={draft} />;
}
