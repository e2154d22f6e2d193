import { createHash } from 'node:crypto';
import { uuidSchema } from '@crewdue/domain/validation/fields';
import { z } from 'zod';
import { withTransaction } from '../database/transaction.js';
import { ApiError, IdempotencyKeyReusedError } from '../errors.js';
import { buildRecordInsert, findRecord, isDuplicateKeyError } from './repository.js';

const KEY_HEADER = 'idempotency-key';

/** The `schema.headers` of every route that has an idempotent handler. */
export const idempotencyHeadersSchema = z.object({ [KEY_HEADER]: uuidSchema.optional() });

/** Hashes the validated request, so the order of the body's keys and the spelling of its values do not matter. */
function hashRequest({ method, routeOptions, params, body }) {
    return createHash('sha256')
        .update(JSON.stringify([method, routeOptions.url, params, body]))
        .digest();
}

/**
 * The first request is the usual case, so the key is not read beforehand. A repeat runs the write again and is rolled
 * back, either by a rule (the id is taken, updated_at is stale) or by the key's unique index, both of which wait for a
 * simultaneous first request to commit. It then gets the recorded response.
 */
async function runOnce(pool, identity, now, runWrite) {
    try {
        return await withTransaction(pool, async (transaction) => {
            const response = await runWrite(transaction);
            transaction.enqueueStatement(buildRecordInsert(identity, response, now));
            return response;
        });
    } catch (error) {
        const record = (error instanceof ApiError || isDuplicateKeyError(error)) && (await findRecord(pool, identity));
        if (!record) {
            throw error;
        }
        if (!record.request_hash.equals(identity.requestHash)) {
            throw new IdempotencyKeyReusedError(`Idempotency-Key ${identity.key} was used for a different request`);
        }
        return { statusCode: record.status_code, body: record.response_body ?? undefined };
    }
}

/**
 * Returns a route handler that runs `write(request, { transaction, actor, now })` in one transaction, at most once
 * per member and Idempotency-Key. `write` resolves to `{ statusCode, body }`.
 */
export function buildIdempotentHandler(write) {
    return async function handleWrite(request, reply) {
        const { actor, server } = request;
        const key = request.headers[KEY_HEADER];
        const now = server.clock.now();

        function runWrite(transaction) {
            return write(request, { transaction, actor, now });
        }

        const { statusCode, body } = await (key === undefined
            ? withTransaction(server.pool, runWrite)
            : runOnce(server.pool, { memberId: actor.id, key, requestHash: hashRequest(request) }, now, runWrite));
        return reply.code(statusCode).send(body);
    };
}
