import { z } from 'zod';
import { responseIdSchema, responseTimestampSchema } from '../validation/responses.js';
import { TASK_PRIORITIES, TASK_STATES } from './rules.js';
import { EDITABLE_TASK_FIELDS } from './writes.js';

export const taskSchema = z.object({
    id: responseIdSchema,
    project_id: responseIdSchema.nullable(),
    title: z.string(),
    description: z.string().nullable(),
    creator_id: responseIdSchema,
    assignee_ids: z.array(responseIdSchema),
    start_at: responseTimestampSchema.nullable(),
    due_at: responseTimestampSchema,
    priority: z.enum(TASK_PRIORITIES),
    state: z.enum(TASK_STATES),
    completed_at: responseTimestampSchema.nullable(),
    updated_at: responseTimestampSchema,
});

function buildChangeEntry(field) {
    return [field, z.object({ from: taskSchema.shape[field], to: taskSchema.shape[field] }).optional()];
}

export const taskEventSchema = z.object({
    id: responseIdSchema,
    task_id: responseIdSchema,
    actor_id: responseIdSchema,
    kind: z.enum(['created', 'state_changed', 'edited', 'comment']),
    from_state: taskSchema.shape.state.nullable(),
    to_state: taskSchema.shape.state.nullable(),
    text: z.string().nullable(),
    at: responseTimestampSchema,
    changes: z.object(Object.fromEntries(EDITABLE_TASK_FIELDS.map(buildChangeEntry))).optional(),
});

export const taskDetailSchema = taskSchema.extend({ events: z.array(taskEventSchema) });

export const taskEventResultSchema = z.object({
    event: taskEventSchema.nullable(),
    task: taskSchema,
    previous_updated_at: responseTimestampSchema,
});
