import { listTaskFilterLabels } from '../utils/taskFilterLabels.js';
import { useMembers } from './useMembers.js';
import { useNow } from './useNow.js';
import { useProjects } from './useProjects.js';

export function useTaskFilterLabels(filter) {
    const { membersById } = useMembers();
    const { projectsById } = useProjects();
    return listTaskFilterLabels(filter, { membersById, projectsById, now: useNow() });
}
