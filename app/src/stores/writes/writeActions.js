import { attendeeResponseSchema, meetingCreateSchema, meetingPatchSchema } from '@crewdue/domain/meetings/schemas';
import { taskCreateSchema, taskEventCreateSchema, taskPatchSchema } from '@crewdue/domain/tasks/schemas';
import { collectFieldErrors } from '@crewdue/domain/validation/fieldErrors';
import { RequestError } from '../../api/RequestError.js';
import { getBaseVersion } from './pendingOverlay.js';

/** Returns the body as it will be read back from storage, without undefined fields. */
function parseBody(schema, body) {
    const { data, error } = schema.safeParse(body);
    if (error) {
        const fieldErrors = collectFieldErrors(error);
        throw new RequestError('validation_failed', `Invalid fields: ${JSON.stringify(fieldErrors)}`, { fieldErrors });
    }
    return JSON.parse(JSON.stringify(data));
}

/**
 * Returns the functions that queue each kind of write. They take items as the read hooks give them, resolve once the
 * write is persisted, and reject with the code `validation_failed`, `queue_full` or `storage_failed`.
 */
export function createWriteActions({ writeQueue, replayer, generateUuid }) {
    async function enqueueWrite(targetType, action, item, body) {
        const title = body?.title ?? item.title;
        const createdAt = new Date().toISOString();
        await writeQueue.enqueueWrite({
            id: generateUuid(),
            targetType,
            targetId: item.id,
            action,
            title,
            body,
            createdAt,
        });
        replayer.startReplay();
    }

    async function enqueueCreate(targetType, schema, fields) {
        const body = parseBody(schema, { ...fields, id: generateUuid() });
        await enqueueWrite(targetType, 'create', body, body);
        return body.id;
    }

    async function enqueueEdit(targetType, schema, itemAsOpened, changedFields) {
        const body = parseBody(schema, { ...changedFields, updated_at: itemAsOpened.updated_at });
        if (Object.keys(body).length > 1) {
            await enqueueWrite(targetType, 'edit', itemAsOpened, { ...body, updated_at: getBaseVersion(itemAsOpened) });
        }
    }

    async function enqueueTaskStateChange(task, toState) {
        const occurredAt = new Date().toISOString();
        const body = { kind: 'state_changed', from_state: task.state, to_state: toState, occurred_at: occurredAt };
        await enqueueWrite('task', 'changeState', task, parseBody(taskEventCreateSchema, body));
    }

    async function enqueueTaskComment(task, text) {
        await enqueueWrite('task', 'comment', task, parseBody(taskEventCreateSchema, { kind: 'comment', text }));
    }

    async function enqueueMeetingResponse(meeting, response) {
        const body = parseBody(attendeeResponseSchema, { response, start_at: meeting.start_at });
        await enqueueWrite('meeting', 'respond', meeting, body);
    }

    return {
        enqueueTaskCreate: (fields) =>
            enqueueCreate('task', taskCreateSchema, { ...fields, occurred_at: new Date().toISOString() }),
        enqueueTaskEdit: (task, changedFields) => enqueueEdit('task', taskPatchSchema, task, changedFields),
        enqueueTaskStateChange,
        enqueueTaskComment,
        enqueueTaskDelete: (task) => enqueueWrite('task', 'delete', task),
        enqueueMeetingCreate: (fields) => enqueueCreate('meeting', meetingCreateSchema, fields),
        enqueueMeetingEdit: (meeting, changedFields) =>
            enqueueEdit('meeting', meetingPatchSchema, meeting, changedFields),
        enqueueMeetingResponse,
        enqueueMeetingDelete: (meeting) => enqueueWrite('meeting', 'delete', meeting),
    };
}
