import { isFilterValueSet } from '@crewdue/domain/tasks/filter';
import { useState } from 'react';
import { AddButton } from '../../components/AddButton.jsx';
import { EmptyListMessage } from '../../components/EmptyListMessage.jsx';
import { NextMeetingCard } from '../../components/meetings/NextMeetingCard.jsx';
import { Screen } from '../../components/Screen.jsx';
import { SegmentedControl } from '../../components/SegmentedControl.jsx';
import { SectionedTaskList } from '../../components/tasks/SectionedTaskList.jsx';
import { useTaskList } from '../../hooks/useTasks.js';
import { useTaskScope } from '../../hooks/useTaskScope.js';
import { HomeShortcuts } from './HomeShortcuts.jsx';
import { TaskCounters } from './TaskCounters.jsx';
import { TaskFilterBar } from './TaskFilterBar.jsx';

export function HomeScreen({ navigation }) {
    const { scope, scopeOptions, setScope } = useTaskScope();
    const [filter, setFilter] = useState({});
    const [resetCount, setResetCount] = useState(0);
    const taskList = useTaskList({ ...filter, scope });

    function clearFilter() {
        setFilter({});
        // Remounts the filter bar, which holds the search text while it is being typed.
        setResetCount(resetCount + 1);
    }

    const isFiltered = Object.values(filter).some(isFilterValueSet);
    const emptyMessage = isFiltered ? (
        <EmptyListMessage icon="search" title="No tasks match" actionLabel="Clear filters" onAction={clearFilter} />
    ) : (
        <EmptyListMessage icon="check-square" title="No tasks yet — tap + to create one" />
    );

    return (
        <Screen title="Tasks">
            <SectionedTaskList
                taskList={taskList}
                isFiltered={isFiltered}
                header={<HomeShortcuts />}
                emptyMessage={emptyMessage}
            >
                <TaskCounters scope={scope} />
                <NextMeetingCard />
                <SegmentedControl label="Whose tasks" options={scopeOptions} value={scope} onChange={setScope} />
                <TaskFilterBar key={resetCount} filter={filter} setFilter={setFilter} />
            </SectionedTaskList>
            <AddButton label="New task" onPress={() => navigation.navigate('TaskEditor')} />
        </Screen>
    );
}
