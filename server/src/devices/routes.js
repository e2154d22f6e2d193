import { deviceSchema } from '@crewdue/domain/notifications/schemas';
import { z } from 'zod';
import { upsertDevice } from './repository.js';

export default async function registerDeviceRoutes(server) {
    server.put(
        '/devices',
        { schema: { summary: "Register this session's push token", body: deviceSchema, response: { 204: z.null() } } },
        async ({ actor, sessionId, body }, reply) => {
            const device = { ...body, member_id: actor.id, session_id: sessionId, updated_at: server.clock.now() };
            await upsertDevice(server.pool, device);
            return reply.code(204).send();
        },
    );
}
