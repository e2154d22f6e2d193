import { progressQuerySchema, progressSchema } from '@crewdue/domain/progress/schemas';
import { getProgress } from './service.js';

export default async function registerProgressRoutes(server) {
    server.get(
        '/progress',
        {
            schema: {
                summary: 'Count tasks by project, member, week and overdue age',
                querystring: progressQuerySchema,
                response: { 200: progressSchema },
            },
        },
        ({ actor, query }) => getProgress(server.pool, actor, query, server.clock.now()),
    );
}
