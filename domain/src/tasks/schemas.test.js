import assert from 'node:assert/strict';
import { it } from 'node:test';
import { collectFieldErrors } from '../validation/fieldErrors.js';
import { taskCreateSchema, taskPatchSchema } from './schemas.js';

const TIMESTAMP = '2030-06-12T12:00:00.000Z';

it('taskCreateSchema reports the order of start and due together with errors of other fields', () => {
    const { error } = taskCreateSchema.safeParse({ assignee_ids: [], start_at: TIMESTAMP, due_at: TIMESTAMP });
    assert.deepEqual(collectFieldErrors(error), {
        title: 'required',
        assignee_ids: 'required',
        due_at: 'due_not_after_start',
    });
});

it('taskCreateSchema does not compare due with an invalid start', () => {
    const { error } = taskCreateSchema.safeParse({ start_at: 'soon', due_at: TIMESTAMP });
    assert.deepEqual(collectFieldErrors(error), {
        title: 'required',
        assignee_ids: 'required',
        start_at: 'invalid_timestamp',
    });
});

it('taskPatchSchema adds no field that the patch does not name', () => {
    assert.deepEqual(taskPatchSchema.parse({ updated_at: TIMESTAMP, description: '' }), {
        updated_at: TIMESTAMP,
        description: null,
    });
});
