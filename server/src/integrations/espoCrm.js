import { z } from 'zod';
import { requestEspoCrm } from './espoCrmRequest.js';

const USER_PAGE_SIZE = 200;
const LISTING_REQUEST_TIMEOUT_MS = 8_000;

// EspoCRM answers a longer username with status 500.
const MAX_USERNAME_LENGTH = 50;

const ADMIN_USER_TYPES = ['admin', 'super-admin'];
const STAFF_USER_TYPES = ['regular', ...ADMIN_USER_TYPES];

const optionalTextSchema = z.string().nullable().catch(null);
const userSchema = z.object({
    id: z.string().min(1),
    userName: z.string().trim().min(1),
    type: z.string(),
    isActive: z.boolean(),
    name: optionalTextSchema,
    emailAddress: optionalTextSchema,
    phoneNumber: optionalTextSchema,
});
const currentUserSchema = z.object({ user: userSchema });
const userPageSchema = z.object({ total: z.int().nonnegative(), list: z.array(userSchema) });
const accessSchema = z.object({ acl: z.any().optional() });

function isActiveStaff(user) {
    return user.isActive && STAFF_USER_TYPES.includes(user.type);
}

function convertToAccount(user) {
    return {
        crm_id: user.id,
        username: user.userName,
        display_name: user.name,
        email: user.emailAddress,
        phone: user.phoneNumber,
        is_admin: ADMIN_USER_TYPES.includes(user.type),
    };
}

async function verifyCredentials(siteUrl, { username, password, second_factor_code }, signal) {
    // Basic authentication ends the username at its first colon.
    if (username.length > MAX_USERNAME_LENGTH || username.includes(':')) {
        return { outcome: 'rejected' };
    }
    const headers = {
        authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`,
        ...(second_factor_code && { 'espo-authorization-code': second_factor_code }),
    };
    const response = await requestEspoCrm(siteUrl, 'App/user', { headers, signal });
    if (response.status === 401) {
        const isCodeMissing = response.headers.get('x-status-reason') === 'second-step-required' && !second_factor_code;
        return { outcome: isCodeMissing ? 'second_factor_required' : 'rejected' };
    }
    const { user } = response.parseBody(currentUserSchema);
    return isActiveStaff(user) ? { outcome: 'accepted', account: convertToAccount(user) } : { outcome: 'rejected' };
}

async function listAccounts(siteUrl, apiKey) {
    async function getWithApiKey(path, schema, query) {
        const signal = AbortSignal.timeout(LISTING_REQUEST_TIMEOUT_MS);
        const response = await requestEspoCrm(siteUrl, path, { query, headers: { 'x-api-key': apiKey }, signal });
        if (response.status === 401) {
            throw new Error('EspoCRM rejected CRM_API_KEY with status 401');
        }
        return response.parseBody(schema);
    }

    // Without this permission EspoCRM answers 200 with an incomplete list.
    const { acl } = await getWithApiKey('App/user', accessSchema);
    const readLevel = acl?.table?.User?.read ?? 'no';
    if (readLevel !== 'all') {
        throw new Error(`The role of CRM_API_KEY must have read level "all" for Users, found "${readLevel}"`);
    }

    const pages = [];
    do {
        pages.push(
            await getWithApiKey('User', userPageSchema, {
                primaryFilter: 'internal',
                select: 'userName,name,type,isActive,emailAddress,phoneNumber',
                orderBy: 'id',
                order: 'asc',
                maxSize: USER_PAGE_SIZE,
                offset: pages.length * USER_PAGE_SIZE,
            }),
        );
    } while (pages.length * USER_PAGE_SIZE < pages[0].total && pages.at(-1).list.length > 0);

    const users = pages.flatMap((page) => page.list);
    const distinctCount = new Set(users.map((user) => user.id)).size;
    if (distinctCount !== users.length || pages.some((page) => page.total !== distinctCount)) {
        const totals = [...new Set(pages.map((page) => page.total))].join(' then ');
        throw new Error(`EspoCRM listed ${distinctCount} distinct users but reported a total of ${totals}`);
    }
    return users.filter(isActiveStaff).map(convertToAccount);
}

/** Returns the AccountDirectory of the EspoCRM site at `url`. members/accountSync.js defines the interface. */
export function createEspoCrmDirectory({ url, apiKey }) {
    return {
        verifyCredentials: (credentials, signal) => verifyCredentials(url, credentials, signal),
        listAccounts: () => listAccounts(url, apiKey),
    };
}
