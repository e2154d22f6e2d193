import { z } from 'zod';
import { sql } from '../database/sql.js';

export default async function registerHealthRoutes(server) {
    server.get(
        '/health',
        {
            config: { isPublic: true, rateLimit: false },
            schema: { summary: 'Check that the server can reach its database', response: { 204: z.null() } },
        },
        async (request, reply) => {
            await server.pool.query(sql`SELECT 1`);
            return reply.code(204).send();
        },
    );
}
