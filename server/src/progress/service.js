import { computePercentDone, sumCounts } from '@crewdue/domain/progress/counts';
import { listOverdueAgeRanges } from '@crewdue/domain/progress/overdueAges';
import { listWeekRanges } from '@crewdue/domain/progress/weeks';
import { countProgress } from './repository.js';

function splitGroups(groups, assigneeId) {
    const projectRows = [];
    const memberRows = [];
    for (const { is_project: isProject, group_id: groupId, name, ...counts } of groups) {
        counts.percent_done = computePercentDone(counts);
        if (isProject) {
            projectRows.push({ project_id: groupId, name, ...counts });
        } else if (assigneeId === undefined || groupId === assigneeId) {
            memberRows.push({ member_id: groupId, display_name: name, ...counts });
        }
    }
    return { projectRows, memberRows };
}

export async function getProgress(database, actor, { week_count: weekCount, ...filter }, now) {
    const weeks = listWeekRanges(actor.organisation, weekCount, now);
    const ageRanges = listOverdueAgeRanges(now);
    // The oldest range is unbounded and the most expensive to count, so it is derived from the total.
    const ranges = { weeks, ageRanges: ageRanges.slice(0, -1), now };
    const { groups, doneCounts, overdueCounts } = await countProgress(database, actor, filter, ranges);

    const { projectRows, memberRows } = splitGroups(groups, filter.assignee_id);
    const total = sumCounts(projectRows);
    overdueCounts.push(overdueCounts.reduce((remainder, count) => remainder - count, total.overdue_count));
    return {
        generated_at: now.toISOString(),
        timezone: actor.organisation.timezone,
        total,
        by_project: projectRows,
        by_member: memberRows,
        by_week: weeks.map((week, index) => ({ ...week, done_count: doneCounts[index] ?? 0 })),
        overdue_by_age: ageRanges.map((ageRange, index) => ({ ...ageRange, overdue_count: overdueCounts[index] })),
    };
}
