import { MEMBERS_QUERY } from '../stores/cache/referenceQueries.js';
import { useReferenceList } from './useReferenceList.js';

/** Inactive members are included. The array and the Map are empty until they are loaded. */
export function useMembers() {
    const [members, membersById, result] = useReferenceList(MEMBERS_QUERY);
    return { ...result, members, membersById };
}
