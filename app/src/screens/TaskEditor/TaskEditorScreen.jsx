import { SavedItemLoader } from '../../components/forms/SavedItemLoader.jsx';
import { useTask } from '../../hooks/useTasks.js';
import { TaskEditor } from './TaskEditor.jsx';

export function TaskEditorScreen({ route }) {
    const { taskId, draft } = route.params ?? {};
    const query = useTask(taskId);
    return taskId ? (
        <SavedItemLoader
            title="Edit task"
            item={query.task}
            query={query}
            renderEditor={(task) => <TaskEditor task={task} draft={draft} />}
        />
    ) : (
        <TaskEditor draft={draft} />
    );
}
