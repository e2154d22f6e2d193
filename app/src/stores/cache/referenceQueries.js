import { listMembers } from '../../api/accounts.js';
import { listProjects } from '../../api/projects.js';
import { indexById, memoiseByIdentity } from './pagedData.js';

// Many components read these two lists, which rarely change, so mounting one more does not always refetch them.
const STALE_TIME_MS = 10_000;

export const MEMBERS_QUERY = { queryKey: ['members'], load: listMembers, staleTime: STALE_TIME_MS };
export const PROJECTS_QUERY = { queryKey: ['projects'], load: listProjects, staleTime: STALE_TIME_MS };

export const indexReferenceList = memoiseByIdentity(indexById);
