import { useNavigation } from '@react-navigation/native';
import { ItemEditActions } from '../../components/ItemEditActions.jsx';
import { useWriteActions } from '../../hooks/useWriteActions.js';

export function TaskEditActions({ task }) {
    const navigation = useNavigation();
    const { enqueueTaskDelete } = useWriteActions();
    return (
        <ItemEditActions
            noun="task"
            itemTitle={task.title}
            onEdit={() => navigation.navigate('TaskEditor', { taskId: task.id })}
            onDelete={() => enqueueTaskDelete(task)}
        />
    );
}
