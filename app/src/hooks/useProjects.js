import { PROJECTS_QUERY } from '../stores/cache/referenceQueries.js';
import { useReferenceList } from './useReferenceList.js';

/** Archived projects are included. The array and the Map are empty until they are loaded. */
export function useProjects() {
    const [projects, projectsById, result] = useReferenceList(PROJECTS_QUERY);
    return { ...result, projects, projectsById };
}
