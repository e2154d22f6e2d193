import { countAllTasks, ZERO_COUNTS } from '@crewdue/domain/progress/counts';
import { buildMemberFilter, buildProjectFilter } from '@crewdue/domain/progress/drillDown';
import { compareNames } from '../../utils/compareNames.js';

// Each is applied to rows in name order, which therefore breaks ties.
const ROW_COMPARATORS = {
    overdue: (left, right) =>
        right.overdue_count - left.overdue_count || Math.sign(countAllTasks(right)) - Math.sign(countAllTasks(left)),
    name: () => 0,
    percent: (left, right) => (right.percent_done ?? -1) - (left.percent_done ?? -1),
};

function compareRowNames(left, right) {
    return compareNames(left.name, right.name);
}

/** Returns the rows of `by_project` by name, with "No project" last. */
export function listProjectRows(projectCounts, filter, projectsById) {
    return projectCounts
        .map((counts) => ({
            key: `project-${counts.project_id}`,
            name: counts.name ?? 'No project',
            statusLabel: projectsById.get(counts.project_id)?.archived ? 'Archived' : null,
            filter: buildProjectFilter(filter, counts.project_id),
            counts,
        }))
        .sort((left, right) => !left.counts.project_id - !right.counts.project_id || compareRowNames(left, right));
}

/** Returns the rows of `by_member` by name. */
export function listMemberRows(memberCounts, filter, membersById) {
    return memberCounts
        .map((counts) => {
            const { member_id: id, display_name: name } = counts;
            const member = membersById.get(id) ?? { id, display_name: name, active: true };
            const statusLabel = member.active ? null : 'Inactive';
            return { key: `member-${id}`, name, statusLabel, filter: buildMemberFilter(filter, id), counts, member };
        })
        .sort(compareRowNames);
}

/** Appends zero counts for the active members that `memberCounts` lacks. */
export function addMembersWithoutTasks(memberCounts, members) {
    const countedIds = new Set(memberCounts.map((counts) => counts.member_id));
    const zeroCounts = members
        .filter((member) => member.active && !countedIds.has(member.id))
        .map((member) => ({ member_id: member.id, display_name: member.display_name, ...ZERO_COUNTS }));
    return [...memberCounts, ...zeroCounts];
}

export function sortBreakdownRows(rowsByName, sortOrder) {
    return [...rowsByName].sort((left, right) => ROW_COMPARATORS[sortOrder](left.counts, right.counts));
}
