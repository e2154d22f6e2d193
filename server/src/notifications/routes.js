import {
    notificationListQuerySchema,
    notificationPageSchema,
    readAllSchema,
} from '@crewdue/domain/notifications/schemas';
import { idParamsSchema, timestampSchema } from '@crewdue/domain/validation/fields';
import { z } from 'zod';
import { NotFoundError } from '../errors.js';
import { buildPage, decodeCursor } from '../paging/keyset.js';
import {
    countUnreadNotifications,
    listNotifications,
    markNotificationRead,
    markNotificationsReadUpTo,
} from './repository.js';

const cursorKeySchema = z.tuple([timestampSchema, z.int()]);

export default async function registerNotificationRoutes(server) {
    const { pool } = server;

    server.get(
        '/notifications',
        {
            schema: {
                summary: 'List notifications, newest first',
                querystring: notificationListQuerySchema,
                response: { 200: notificationPageSchema },
            },
        },
        async ({ actor, query }) => {
            const [rows, unreadCount] = await Promise.all([
                listNotifications(pool, actor.id, decodeCursor(query.cursor, cursorKeySchema), query.limit + 1),
                countUnreadNotifications(pool, actor.id),
            ]);
            const page = buildPage(rows, query.limit, (row) => [row.created_at, row.sequence_number]);
            const items = page.items.map(({ sequence_number, ...notification }) => notification);
            return { ...page, items, unread_count: unreadCount };
        },
    );

    server.post(
        '/notifications/:id/read',
        { schema: { summary: 'Mark a notification as read', params: idParamsSchema, response: { 204: z.null() } } },
        async ({ actor, params }, reply) => {
            if (!(await markNotificationRead(pool, actor.id, params.id))) {
                throw new NotFoundError(`Notification ${params.id} not found`);
            }
            return reply.code(204).send();
        },
    );

    server.post(
        '/notifications/read-all',
        { schema: { summary: 'Mark all notifications as read', body: readAllSchema, response: { 204: z.null() } } },
        async ({ actor, body }, reply) => {
            await markNotificationsReadUpTo(pool, actor.id, body?.latest_created_at);
            return reply.code(204).send();
        },
    );
}
