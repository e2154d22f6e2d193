import { setTimeout as sleep } from 'node:timers/promises';
import { buildAdvisoryLock, withTransaction } from '../database/transaction.js';
import { DirectoryUnavailableError, RateLimitedError } from '../errors.js';
import { deleteAttemptsUntil, insertAttempt, listRelatedAttempts } from './attemptRepository.js';

// EspoCRM locks out an address, and so every member, at the 11th failure in a minute.
const CRM_WINDOW_MS = 61_000;

const LIMITS = [
    {
        scope: 'for this username',
        maxCount: 5,
        windowMs: 60_000,
        appliesTo: (attempt) => attempt.has_same_username && attempt.status !== 'timed_out',
    },
    {
        scope: 'from this address',
        maxCount: 5,
        windowMs: 60_000,
        appliesTo: (attempt) => attempt.has_same_address && attempt.status !== 'timed_out',
    },
    {
        scope: 'at the CRM',
        maxCount: 10,
        windowMs: CRM_WINDOW_MS,
        appliesTo: (attempt) => attempt.status !== 'rejected_locally',
    },
];

// An attempt that is in flight for longer belongs to an instance that crashed.
const ABANDONED_ATTEMPT_AGE_MS = 15_000;

const QUOTA_WAIT_TIMEOUT_MS = 8_000;
const MIN_POLL_INTERVAL_MS = 40;
const MAX_POLL_INTERVAL_MS = 320;

/** `retryDelayMs` is positive while failures exhaust `limit`. `hasQuota` also counts the attempts in flight. */
function computeUsage(limit, attempts) {
    const countedAttempts = attempts.filter((attempt) => attempt.ageMs < limit.windowMs && limit.appliesTo(attempt));
    const failures = countedAttempts.filter((attempt) => attempt.status !== 'in_flight');
    return {
        limit,
        hasQuota: countedAttempts.length < limit.maxCount,
        hasTimeouts: failures.some((attempt) => attempt.status === 'timed_out'),
        retryDelayMs: failures.length < limit.maxCount ? 0 : limit.windowMs - failures[limit.maxCount - 1].ageMs,
    };
}

/** Returns whether every limit has quota now. If failures exhaust any, throws for the one that is released last. */
function hasQuota(attempts) {
    const usages = LIMITS.map((limit) => computeUsage(limit, attempts));
    const [{ limit, hasTimeouts, retryDelayMs }] = usages.sort((left, right) => right.retryDelayMs - left.retryDelayMs);
    if (retryDelayMs === 0) {
        return usages.every((usage) => usage.hasQuota);
    }
    const message = `${limit.maxCount} sign-ins failed ${limit.scope} within ${limit.windowMs / 1000} s`;
    if (hasTimeouts) {
        throw new DirectoryUnavailableError(new Error(`${message}, timeouts included`));
    }
    throw new RateLimitedError(message, retryDelayMs);
}

function tryReserveAttempt({ pool, clock }, caller) {
    return withTransaction(pool, async (transaction) => {
        const now = clock.now();
        transaction.enqueueStatement(buildAdvisoryLock('sign_in_attempts'));
        const rows = await listRelatedAttempts(transaction, caller, new Date(now - CRM_WINDOW_MS));
        const attempts = rows.map((row) => {
            const ageMs = Math.max(0, now - Date.parse(row.updated_at));
            const isAbandoned = row.status === 'in_flight' && ageMs > ABANDONED_ATTEMPT_AGE_MS;
            return { ...row, ageMs, status: isAbandoned ? 'timed_out' : row.status };
        });
        return hasQuota(attempts) ? insertAttempt(transaction, caller, now) : null;
    });
}

/**
 * Reserves quota for a sign-in by `caller` (`{ username, clientAddress }`), and returns the id of the attempt, which
 * must then be deleted or marked as failed. Any attempt in flight may yet fail, so it holds quota and others wait.
 */
export async function reserveAttempt(server, caller) {
    const deadline = performance.now() + QUOTA_WAIT_TIMEOUT_MS;
    let pollIntervalMs = MIN_POLL_INTERVAL_MS;
    while (performance.now() < deadline) {
        const attemptId = await tryReserveAttempt(server, caller);
        if (attemptId !== null) {
            return attemptId;
        }
        await sleep(Math.random() * pollIntervalMs);
        pollIntervalMs = Math.min(2 * pollIntervalMs, MAX_POLL_INTERVAL_MS);
    }
    throw new DirectoryUnavailableError(new Error(`Sign-ins in flight held all quota for ${QUOTA_WAIT_TIMEOUT_MS} ms`));
}

export function deleteExpiredAttempts(database, now) {
    return deleteAttemptsUntil(database, new Date(now - CRM_WINDOW_MS));
}
