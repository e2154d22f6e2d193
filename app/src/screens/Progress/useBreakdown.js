import { useMemo, useState } from 'react';
import { useMembers } from '../../hooks/useMembers.js';
import { useProjects } from '../../hooks/useProjects.js';
import { useSearchResults } from '../../hooks/useSearchResults.js';
import { useStoredSetting } from '../../hooks/useStoredSetting.js';
import { addMembersWithoutTasks, listMemberRows, listProjectRows, sortBreakdownRows } from './breakdownRows.js';

const MIN_SEARCHABLE_ROW_COUNT = 7;

/** A project is broken down by member, a member by project, and a member within a project no further. */
function listDimensions(filter) {
    return [!filter.project_id && 'project', !filter.assignee_id && 'member'].filter(Boolean);
}

/** Returns the rows by project or by member, and the state of their controls. `progress` is undefined until loaded. */
export function useBreakdown(progress, { filter, viewer }) {
    const { members, membersById } = useMembers();
    const { projectsById } = useProjects();
    const [storedDimension, setStoredDimension] = useStoredSetting('progressDimension', 'project');
    const [sortOrder, setSortOrder] = useStoredSetting('progressSortOrder', 'overdue');
    const [searchText, setSearchText] = useState('');

    const dimensions = listDimensions(filter);
    const canChangeDimension = dimensions.length > 1;
    const dimension = canChangeDimension ? storedDimension : dimensions[0];

    const rowsByName = useMemo(() => {
        if (!progress || !dimension) {
            return [];
        }
        if (dimension === 'project') {
            return listProjectRows(progress.by_project, filter, projectsById);
        }
        const listsEveryMember = viewer.is_admin && !filter.project_id;
        const memberCounts = listsEveryMember
            ? addMembersWithoutTasks(progress.by_member, members)
            : progress.by_member;
        return listMemberRows(memberCounts, filter, membersById);
    }, [progress, dimension, filter, viewer, members, membersById, projectsById]);
    const allRows = useMemo(() => sortBreakdownRows(rowsByName, sortOrder), [rowsByName, sortOrder]);

    function setDimension(nextDimension) {
        setStoredDimension(nextDimension);
        setSearchText('');
    }

    return {
        label: `By ${dimension}`,
        allRows,
        matchingRows: useSearchResults(allRows, getRowName, searchText),
        isSearchable: allRows.length >= MIN_SEARCHABLE_ROW_COUNT || searchText !== '',
        dimension,
        canChangeDimension,
        setDimension,
        sortOrder,
        setSortOrder,
        searchText,
        setSearchText,
    };
}

function getRowName(row) {
    return row.name;
}
