import { z } from 'zod';
import { optionalProjectNameSchema } from '../projects/schemas.js';
import {
    buildEnumSchema,
    buildFieldRule,
    buildIdListSchema,
    buildOptionalTextSchema,
    buildRepeatableSchema,
    buildTextSchema,
    pageQueryShape,
    scheduleTimestampSchema,
    timestampSchema,
    uuidSchema,
} from '../validation/fields.js';
import { NO_PROJECT, TASK_SCOPES } from './filter.js';
import {
    MAX_ASSIGNEE_COUNT,
    MAX_COMMENT_LENGTH,
    MAX_TASK_DESCRIPTION_LENGTH,
    MAX_TASK_TITLE_LENGTH,
    TASK_PRIORITIES,
    TASK_STATES,
    isDueAfterStart,
} from './rules.js';

const MAX_SEARCH_LENGTH = 500;

const stateSchema = buildEnumSchema(TASK_STATES);
const prioritySchema = buildEnumSchema(TASK_PRIORITIES);
const queryFlagSchema = buildEnumSchema(['true', 'false']).transform((flag) => flag === 'true');

const editableFieldsSchema = z.strictObject({
    title: buildTextSchema(MAX_TASK_TITLE_LENGTH),
    description: buildOptionalTextSchema(MAX_TASK_DESCRIPTION_LENGTH),
    assignee_ids: buildIdListSchema({ minCount: 1, maxCount: MAX_ASSIGNEE_COUNT }),
    start_at: scheduleTimestampSchema.nullish(),
    due_at: scheduleTimestampSchema,
    priority: prioritySchema.optional(),
    project_id: uuidSchema.nullish(),
    project_name: optionalProjectNameSchema,
});

const dueAfterStartRule = buildFieldRule(['due_at', 'start_at'], 'due_not_after_start', isDueAfterStart);

const singleProjectRule = buildFieldRule(
    ['project_name', 'project_id'],
    'mutually_exclusive',
    (fields) => !(fields.project_id && fields.project_name),
);

export const taskCreateSchema = editableFieldsSchema
    .extend({ id: uuidSchema.nullish(), occurred_at: timestampSchema.nullish() })
    .check(dueAfterStartRule, singleProjectRule);

/** A patch may name only one of the two times, so `isDueAfterStart` is checked on the patched task instead. */
export const taskPatchSchema = editableFieldsSchema
    .partial()
    .extend({ updated_at: timestampSchema })
    .check(singleProjectRule);

export const taskEventCreateSchema = z.discriminatedUnion('kind', [
    z.strictObject({ kind: z.literal('comment'), text: buildTextSchema(MAX_COMMENT_LENGTH) }),
    z.strictObject({
        kind: z.literal('state_changed'),
        from_state: stateSchema,
        to_state: stateSchema,
        occurred_at: timestampSchema.nullish(),
    }),
]);

export const taskFilterSchema = z
    .object({
        scope: buildEnumSchema(TASK_SCOPES),
        state: buildRepeatableSchema(stateSchema),
        priority: buildRepeatableSchema(prioritySchema),
        project_id: z.union([z.literal(NO_PROJECT), uuidSchema], 'invalid_id'),
        assignee_id: uuidSchema,
        creator_id: uuidSchema,
        overdue: queryFlagSchema,
        completed_on_time: queryFlagSchema,
        needs_reassignment: queryFlagSchema,
        due_from: timestampSchema,
        due_to: timestampSchema,
        completed_from: timestampSchema,
        completed_to: timestampSchema,
        search: buildOptionalTextSchema(MAX_SEARCH_LENGTH),
    })
    .partial();

export const taskListQuerySchema = taskFilterSchema.extend(pageQueryShape);
