import { isTaskOpen, listNextTaskStates } from '@crewdue/domain/tasks/rules';
import { TASK_STATE_CHIPS, TASK_STATE_ICONS } from '../../constants/taskLabels.js';
import { useWriteActions } from '../../hooks/useWriteActions.js';
import { reportWriteResult } from '../../utils/reportWriteResult.js';
import { Sheet } from '../Sheet.jsx';
import { SheetOption } from '../SheetOption.jsx';

const STATE_DESCRIPTIONS = {
    todo: 'Not started yet',
    in_progress: 'Work has started',
    done: 'The work is finished',
    cancelled: 'No longer needed',
};

const CLOSED_STATE_ACTION_LABELS = { done: 'Reopen', cancelled: 'Restore' };

function describeTransition(task, toState) {
    const { label, tone } = TASK_STATE_CHIPS[toState];
    return isTaskOpen(task)
        ? { label, tone, icon: TASK_STATE_ICONS[toState], description: STATE_DESCRIPTIONS[toState] }
        : { label: CLOSED_STATE_ACTION_LABELS[task.state], tone, icon: 'rotate-ccw', description: `Back to ${label}` };
}

/** The state picker: it offers the transitions that are allowed from the state of `task`. */
export function TaskStateSheet({ task, onClose }) {
    const { enqueueTaskStateChange } = useWriteActions();

    function selectState(toState) {
        reportWriteResult(enqueueTaskStateChange(task, toState));
        onClose();
    }

    return (
        <Sheet title="Change state" subtitle={task.title} onClose={onClose}>
            {listNextTaskStates(task.state).map((toState) => (
                <SheetOption
                    key={toState}
                    {...describeTransition(task, toState)}
                    onPress={() => selectState(toState)}
                />
            ))}
        </Sheet>
    );
}
