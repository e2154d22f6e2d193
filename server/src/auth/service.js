import { withTransaction } from '../database/transaction.js';
import { DirectoryUnavailableError, InvalidCredentialsError, SecondFactorRequiredError } from '../errors.js';
import { findOrInsertMember } from '../members/accountSync.js';
import { isUsernamePossible } from '../members/repository.js';
import { deleteAttempt, markAttemptFailed } from './attemptRepository.js';
import { createSession, deleteExpiredSessions } from './sessions.js';
import { deleteExpiredAttempts, reserveAttempt } from './throttle.js';

// Covers the wait for quota and the CRM's answer together.
const SIGN_IN_TIMEOUT_MS = 9_000;

/** Returns the account that `credentials` prove, within the throttle's limits. */
async function authenticateAccount(server, credentials, clientAddress) {
    const { pool, clock, accountDirectory } = server;
    const signal = AbortSignal.timeout(SIGN_IN_TIMEOUT_MS);
    const attemptId = await reserveAttempt(server, { username: credentials.username, clientAddress });
    const recordFailure = (status) => markAttemptFailed(pool, attemptId, status, clock.now());

    if (!(await isUsernamePossible(pool, credentials.username))) {
        await recordFailure('rejected_locally');
        throw new InvalidCredentialsError();
    }

    const { outcome, account } = await accountDirectory.verifyCredentials(credentials, signal).catch(async (error) => {
        // After a timeout the CRM may have counted a failure, so the attempt keeps its share of the CRM's limit.
        await (error.isTimeout ? recordFailure('timed_out') : deleteAttempt(pool, attemptId));
        throw new DirectoryUnavailableError(error);
    });
    if (outcome === 'rejected') {
        await recordFailure('rejected_by_crm');
        throw new InvalidCredentialsError();
    }

    await deleteAttempt(pool, attemptId);
    if (outcome === 'second_factor_required') {
        throw new SecondFactorRequiredError();
    }
    return account;
}

/** Has the CRM check `credentials`, and returns `{ token, member }` for the account whose id it reports. */
export async function signIn(server, credentials, clientAddress) {
    const account = await authenticateAccount(server, credentials, clientAddress);
    return withTransaction(server.pool, async (transaction) => {
        const member = await findOrInsertMember(transaction, account);
        if (!member.active) {
            throw new InvalidCredentialsError();
        }
        return { token: await createSession(transaction, member.id, server.clock.now()), member };
    });
}

export async function pruneSessionsAndAttempts({ pool, clock }) {
    await deleteExpiredSessions(pool, clock.now());
    await deleteExpiredAttempts(pool, clock.now());
}
