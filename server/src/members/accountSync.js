import { isDeepStrictEqual } from 'node:util';
import { buildAdvisoryLock, withTransaction } from '../database/transaction.js';
import { computeMemberChanges } from './memberChanges.js';
import { getPrimaryOrganisation, markAccountsSynced } from './organisationRepository.js';
import { findMemberByCrmId, listMirroredColumns, upsertMembers } from './repository.js';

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
const MIRROR_LOCK = buildAdvisoryLock('account_mirror');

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

async function requireAccounts(accountDirectory) {
    const accounts = await accountDirectory.listAccounts();
    if (accounts.length === 0) {
        throw new Error('The account listing is empty');
    }
    return accounts;
}

async function listVerifiedAccounts(accountDirectory, members) {
    const accounts = await requireAccounts(accountDirectory);
    // A paged listing can skip an account when others change between its pages, so an absence is confirmed.
    const absentMembers = listAbsentMembers(members, accounts);
    if (absentMembers.length > 0) {
        const confirmedMembers = listAbsentMembers(absentMembers, await requireAccounts(accountDirectory));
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
            transaction.enqueueStatement(MIRROR_LOCK);
            // If a sign-in or another sync changed a member meanwhile, this listing may be the older one.
            if (!isDeepStrictEqual(await listMirroredColumns(transaction, organisation.id), members)) {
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

/**
 * Returns the member of an `account` that the CRM has authenticated, which is inserted if no sync has mirrored it. An
 * existing member is not updated: `account` can be older than a sync that has deactivated or demoted the member.
 */
export async function findOrInsertMember(transaction, account) {
    const organisation = await getPrimaryOrganisation(transaction);
    transaction.enqueueStatement(MIRROR_LOCK);
    const member = await findMemberByCrmId(transaction, organisation.id, account.crm_id);
    if (member) {
        return member;
    }
    const members = await listMirroredColumns(transaction, organisation.id);
    await mirrorAccounts(transaction, organisation, { members, accounts: [account], isCompleteListing: false });
    return findMemberByCrmId(transaction, organisation.id, account.crm_id);
}
