import { useSession } from './useSession.js';
import { useStoredSetting } from './useStoredSetting.js';

const MEMBER_SCOPE_OPTIONS = [
    { value: 'assigned', label: 'Assigned to me' },
    { value: 'created', label: 'Created by me' },
];
const ADMIN_SCOPE_OPTIONS = [...MEMBER_SCOPE_OPTIONS, { value: 'all', label: 'All' }];

/** The remembered segment of Home. A stored "all" is ignored once the member is no longer an admin. */
export function useTaskScope() {
    const { member } = useSession();
    const [storedScope, setScope] = useStoredSetting('taskScope', 'assigned');
    const scopeOptions = member.is_admin ? ADMIN_SCOPE_OPTIONS : MEMBER_SCOPE_OPTIONS;
    const scope = scopeOptions.some(({ value }) => value === storedScope) ? storedScope : 'assigned';
    return { scope, scopeOptions, setScope };
}
