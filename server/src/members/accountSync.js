import { isDeepStrictEqual } from 'node:util';
import { buildAdvisoryLock, withTransaction } from '../database/transaction.js';
import { computeMemberChanges } from './memberChanges.js';
import { getPrimaryOrganisation, markAccountsSynced } from './organisationRepository.js';
import { getMemberByCrmId, listMirroredColumns, upsertMembers } from './repository.js';

/**
 * @typedef {object} Account An enabled staff account. Its text is as the CRM holds it; the mirror normalises it.
 * @property {string} crm_id Never changes and is never reused.
 * @property {string} username
 * @property {?string} display_name
 * @property {?string} email
 * @property {?string} phone
 * @property {boolean} is_admin
 */

/**
 * @typedef {object} AccountDirectory Its errors are logged, so they must quote no credential.
 * @property {() => Promise<Account[]>} listAccounts Returns every account, or throws.
 * @property {(credentials: object, signal: AbortSignal) => Promise<object>} verifyCredentials Takes `{ username,
 *   password, second_factor_code }`. Returns `{ outcome: 'accepted', account }`, `{ outcome: 'rejected' }` or
 *   `{ outcome: 'second_factor_required' }`. Throws if the CRM is unavailable, with `isTimeout` set on the error if
 *   the CRM may still have checked the password.
 */

const MAX_SYNC_ATTEMPT_COUNT = 3;

async function lockMembers(transaction, organisation) {
    transaction.enqueue(buildAdvisoryLock('account_mirror'));
    return listMirroredColumns(transaction, organisation.id);
}

async function mirrorAccounts(transaction, organisation, { members, accounts, isCompleteListing }) {
    const { createdMembers, updatedMembers, deactivatedMembers } = computeMemberChanges(members, accounts, {
        phoneRegion: organisation.phone_region,
        isCompleteListing,
    });
    await upsertMembers(transaction, organisation.id, [...deactivatedMembers, ...updatedMembers, ...createdMembers]);
    return {
        accountCount: accounts.length,
        createdCount: createdMembers.length,
        updatedCount: updatedMembers.length,
        deactivatedCount: deactivatedMembers.length,
    };
}

function listAbsentMembers(members, accounts) {
    const crmIds = new Set(accounts.map((account) => account.crm_id));
    return members.filter((member) => member.active && member.crm_id !== null && !crmIds.has(member.crm_id));
}

async function listVerifiedAccounts(accountDirectory, members) {
    const accounts = await accountDirectory.listAccounts();
    if (accounts.length === 0) {
        throw new Error('The account listing is empty');
    }
    // A paged listing can skip an account when others change between its pages, so an absence is confirmed.
    const absentMembers = listAbsentMembers(members, accounts);
    if (absentMembers.length > 0) {
        const confirmedMembers = listAbsentMembers(absentMembers, await accountDirectory.listAccounts());
        if (confirmedMembers.length < absentMembers.length) {
            throw new Error('An account that was absent from the account listing is present in a second listing');
        }
    }
    return accounts;
}

/** Makes the members mirror the CRM's accounts, and returns the counts. If it throws, no member has changed. */
export async function syncAccounts({ pool, accountDirectory, clock }) {
    const organisation = await getPrimaryOrganisation(pool);
    for (let attemptCount = 0; attemptCount < MAX_SYNC_ATTEMPT_COUNT; attemptCount += 1) {
        const members = await listMirroredColumns(pool, organisation.id);
        const accounts = await listVerifiedAccounts(accountDirectory, members);
        const counts = await withTransaction(pool, async (transaction) => {
            // If a sign-in or another sync changed a member meanwhile, this listing may be the older one.
            if (!isDeepStrictEqual(await lockMembers(transaction, organisation), members)) {
                return null;
            }
            await markAccountsSynced(transaction, organisation.id, clock.now());
            return mirrorAccounts(transaction, organisation, { members, accounts, isCompleteListing: true });
        });
        if (counts) {
            return counts;
        }
    }
    throw new Error(`The members changed during each of ${MAX_SYNC_ATTEMPT_COUNT} account listings`);
}

/** Runs one sync on a running server. It logs a failure instead of throwing it: the next sync repeats the work. */
export async function syncAccountsAndLog(server) {
    try {
        const counts = await syncAccounts(server);
        const hasChanges = counts.createdCount + counts.updatedCount + counts.deactivatedCount > 0;
        server.log[hasChanges ? 'info' : 'debug'](counts, 'Account sync succeeded');
    } catch (error) {
        server.log.error({ err: error }, 'Account sync failed; no member was changed');
    }
}

/** Mirrors the one `account` that the CRM has just authenticated, and returns its member. */
export async function mirrorAuthenticatedAccount(transaction, account) {
    const organisation = await getPrimaryOrganisation(transaction);
    const members = await lockMembers(transaction, organisation);
    await mirrorAccounts(transaction, organisation, { members, accounts: [account], isCompleteListing: false });
    return getMemberByCrmId(transaction, organisation.id, account.crm_id);
}
