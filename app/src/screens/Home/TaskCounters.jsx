import { countOpenTasks } from '@crewdue/domain/progress/counts';
import { OPEN_TASK_STATES } from '@crewdue/domain/tasks/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { CounterRow } from '../../components/CounterRow.jsx';
import { useTaskCounts } from '../../hooks/useTaskCounts.js';

const COUNTERS = [
    { label: 'Open', color: 'primary', filter: { state: OPEN_TASK_STATES }, getCount: countOpenTasks },
    { label: 'Overdue', color: 'danger', filter: { overdue: true }, getCount: (total) => total.overdue_count },
    { label: 'Done', color: 'success', filter: { state: ['done'] }, getCount: (total) => total.done_count },
];

/** The task counts for `scope`. Each opens the tasks that it counts. */
export const TaskCounters = memo(function TaskCounters({ scope }) {
    const navigation = useNavigation();
    const total = useTaskCounts({ scope });
    const counters = COUNTERS.map(({ label, color, filter, getCount }) => ({
        label,
        color,
        count: total && getCount(total),
        onPress: () => navigation.navigate('TaskList', { title: `${label} tasks`, filter: { scope, ...filter } }),
    }));
    return <CounterRow counters={counters} />;
});
