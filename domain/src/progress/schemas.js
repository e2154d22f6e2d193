import { z } from 'zod';
import { taskFilterSchema } from '../tasks/schemas.js';
import { buildQueryIntegerSchema } from '../validation/fields.js';
import { responseIdSchema, responseTimestampSchema } from '../validation/responses.js';

const DEFAULT_WEEK_COUNT = 8;
const MAX_WEEK_COUNT = 52;

export const progressQuerySchema = taskFilterSchema
    .pick({ scope: true, project_id: true, assignee_id: true, due_from: true, due_to: true })
    .extend({ week_count: buildQueryIntegerSchema(1, MAX_WEEK_COUNT).default(DEFAULT_WEEK_COUNT) });

const countSchema = z.int().nonnegative();

const countsSchema = z.object({
    todo_count: countSchema,
    in_progress_count: countSchema,
    done_count: countSchema,
    cancelled_count: countSchema,
    overdue_count: countSchema,
    on_time_count: countSchema,
    percent_done: countSchema.max(100).nullable(),
});

export const progressSchema = z.object({
    generated_at: responseTimestampSchema,
    timezone: z.string(),
    total: countsSchema,
    by_project: z.array(countsSchema.extend({ project_id: responseIdSchema.nullable(), name: z.string().nullable() })),
    by_member: z.array(countsSchema.extend({ member_id: responseIdSchema, display_name: z.string() })),
    by_week: z.array(
        z.object({ start_at: responseTimestampSchema, end_at: responseTimestampSchema, done_count: countSchema }),
    ),
    overdue_by_age: z.array(
        z.object({
            due_from: responseTimestampSchema.nullable(),
            due_to: responseTimestampSchema,
            overdue_count: countSchema,
        }),
    ),
});
