import { meetingPageSchema, meetingSchema } from '@crewdue/domain/meetings/responses';
import {
    attendeeResponseSchema,
    meetingCreateSchema,
    meetingListQuerySchema,
    meetingPatchSchema,
} from '@crewdue/domain/meetings/schemas';
import { idParamsSchema } from '@crewdue/domain/validation/fields';
import { z } from 'zod';
import { buildIdempotentHandler, idempotencyHeadersSchema } from '../idempotency/handler.js';
import { getVisibleMeeting, listMeetings } from './queries.js';
import { createMeeting, editMeeting, recordMeetingResponse, softDeleteMeeting } from './service.js';

const meetingWriteSchema = {
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    response: { 200: meetingSchema },
};

export default async function registerMeetingRoutes(server) {
    server.get(
        '/meetings',
        {
            schema: {
                summary: "List the caller's meetings",
                querystring: meetingListQuerySchema,
                response: { 200: meetingPageSchema },
            },
        },
        ({ actor, query }) => listMeetings(server.pool, actor, query),
    );

    server.post(
        '/meetings',
        {
            schema: {
                summary: 'Create a meeting',
                headers: idempotencyHeadersSchema,
                body: meetingCreateSchema,
                response: { 201: meetingSchema },
            },
        },
        buildIdempotentHandler(async ({ body }, context) => ({
            statusCode: 201,
            body: await createMeeting(context, body),
        })),
    );

    server.get(
        '/meetings/:id',
        { schema: { summary: 'Get a meeting', params: idParamsSchema, response: { 200: meetingSchema } } },
        ({ actor, params }) => getVisibleMeeting(server.pool, actor, params.id),
    );

    server.patch(
        '/meetings/:id',
        { schema: { summary: 'Edit a meeting or change its state', ...meetingWriteSchema, body: meetingPatchSchema } },
        buildIdempotentHandler(async ({ params, body }, context) => ({
            statusCode: 200,
            body: await editMeeting(context, params.id, body),
        })),
    );

    server.delete(
        '/meetings/:id',
        { schema: { summary: 'Delete a meeting', ...meetingWriteSchema, response: { 204: z.null() } } },
        buildIdempotentHandler(async ({ params }, context) => {
            await softDeleteMeeting(context, params.id);
            return { statusCode: 204 };
        }),
    );

    server.post(
        '/meetings/:id/response',
        { schema: { summary: 'Accept or decline a meeting', ...meetingWriteSchema, body: attendeeResponseSchema } },
        buildIdempotentHandler(async ({ params, body }, context) => ({
            statusCode: 200,
            body: await recordMeetingResponse(context, params.id, body),
        })),
    );
}
