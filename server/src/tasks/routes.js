import { taskDetailSchema, taskEventResultSchema, taskSchema } from '@crewdue/domain/tasks/responses';
import {
    taskCreateSchema,
    taskEventCreateSchema,
    taskListQuerySchema,
    taskPatchSchema,
} from '@crewdue/domain/tasks/schemas';
import { idParamsSchema } from '@crewdue/domain/validation/fields';
import { buildPageSchema } from '@crewdue/domain/validation/responses';
import { z } from 'zod';
import { buildIdempotentHandler, idempotencyHeadersSchema } from '../idempotency/handler.js';
import { getTaskDetail } from './access.js';
import { addTaskEvent } from './eventService.js';
import { listTasks } from './list.js';
import { createTask, editTask, softDeleteTask } from './service.js';

const taskWriteSchema = { params: idParamsSchema, headers: idempotencyHeadersSchema };

export default async function registerTaskRoutes(server) {
    server.get(
        '/tasks',
        {
            schema: {
                summary: 'List tasks',
                querystring: taskListQuerySchema,
                response: { 200: buildPageSchema(taskSchema) },
            },
        },
        ({ actor, query }) => listTasks(server.pool, actor, query, server.clock.now()),
    );

    server.post(
        '/tasks',
        {
            schema: {
                summary: 'Create a task',
                headers: idempotencyHeadersSchema,
                body: taskCreateSchema,
                response: { 201: taskSchema },
            },
        },
        buildIdempotentHandler(async ({ body }, context) => ({
            statusCode: 201,
            body: await createTask(context, body),
        })),
    );

    server.get(
        '/tasks/:id',
        {
            schema: {
                summary: 'Get a task and its events',
                params: idParamsSchema,
                response: { 200: taskDetailSchema },
            },
        },
        ({ actor, params }) => getTaskDetail(server.pool, actor, params.id),
    );

    server.patch(
        '/tasks/:id',
        {
            schema: {
                summary: 'Edit a task',
                ...taskWriteSchema,
                body: taskPatchSchema,
                response: { 200: taskSchema },
            },
        },
        buildIdempotentHandler(async ({ params, body }, context) => ({
            statusCode: 200,
            body: await editTask(context, params.id, body),
        })),
    );

    server.delete(
        '/tasks/:id',
        { schema: { summary: 'Delete a task', ...taskWriteSchema, response: { 204: z.null() } } },
        buildIdempotentHandler(async ({ params }, context) => {
            await softDeleteTask(context, params.id);
            return { statusCode: 204 };
        }),
    );

    server.post(
        '/tasks/:id/events',
        {
            schema: {
                summary: 'Comment on a task or change its state',
                ...taskWriteSchema,
                body: taskEventCreateSchema,
                response: { 200: taskEventResultSchema, 201: taskEventResultSchema },
            },
        },
        buildIdempotentHandler(async ({ params, body }, context) => {
            const result = await addTaskEvent(context, params.id, body);
            return { statusCode: result.event ? 201 : 200, body: result };
        }),
    );
}
