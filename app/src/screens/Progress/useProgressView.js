import { buildDuePeriodFilter } from '@crewdue/domain/progress/duePeriods';
import { useMemo } from 'react';
import { useMembers } from '../../hooks/useMembers.js';
import { useNow } from '../../hooks/useNow.js';
import { useProjects } from '../../hooks/useProjects.js';
import { useSession } from '../../hooks/useSession.js';
import { useStoredSetting } from '../../hooks/useStoredSetting.js';
import { formatProjectFilter } from '../../utils/taskFilterLabels.js';
import { formatMemberName } from '../../utils/textFormats.js';

/** The remembered filters, which every Progress view shares. A null `scope` selects every visible task. */
export function useProgressFilters() {
    const [scope, setScope] = useStoredSetting('progressScope', null);
    const [duePeriod, setDuePeriod] = useStoredSetting('progressDuePeriod', 'any');

    function clearFilters() {
        setScope(null);
        setDuePeriod('any');
    }

    const activeFilterCount = Number(scope !== null) + Number(duePeriod !== 'any');
    return { scope, setScope, duePeriod, setDuePeriod, activeFilterCount, clearFilters };
}

/** Combines the route's parameters with the remembered settings. The result keeps its identity while they do. */
export function useProgressView({ project_id: projectId, assignee_id: assigneeId } = {}) {
    const { member: viewer, organisation } = useSession();
    const { membersById } = useMembers();
    const { projectsById } = useProjects();
    const { scope, duePeriod } = useProgressFilters();
    const [weekCount, setWeekCount] = useStoredSetting('progressWeekCount', 8);
    const { due_from: dueFrom, due_to: dueTo } = buildDuePeriodFilter(duePeriod, organisation.week_start_day, useNow());

    const filter = useMemo(
        () => ({
            scope: scope ?? undefined,
            project_id: projectId,
            assignee_id: assigneeId,
            due_from: dueFrom,
            due_to: dueTo,
        }),
        [scope, projectId, assigneeId, dueFrom, dueTo],
    );
    return useMemo(() => {
        const assigneeName = filter.assignee_id && formatMemberName(membersById.get(filter.assignee_id));
        const projectName = filter.project_id && formatProjectFilter(filter.project_id, projectsById);
        const title = [assigneeName, projectName].filter(Boolean).join(' · ') || 'Progress';
        const project = projectsById.get(filter.project_id);
        return { title, filter, duePeriod, weekCount, setWeekCount, viewer, organisation, project, assigneeName };
    }, [filter, duePeriod, weekCount, setWeekCount, viewer, organisation, membersById, projectsById]);
}
