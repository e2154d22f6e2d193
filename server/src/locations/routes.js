import { locationConflictListSchema, locationSuggestionListSchema } from '@crewdue/domain/meetings/responses';
import { locationConflictQuerySchema } from '@crewdue/domain/meetings/schemas';
import { listLocationConflicts } from './conflicts.js';
import { listLocationSuggestions } from './suggestions.js';

export default async function registerLocationRoutes(server) {
    server.get(
        '/meeting-locations',
        { schema: { summary: 'List location suggestions', response: { 200: locationSuggestionListSchema } } },
        async ({ actor }) => ({ items: await listLocationSuggestions(server.pool, actor, server.clock.now()) }),
    );

    server.get(
        '/meeting-locations/conflicts',
        {
            schema: {
                summary: 'List the bookings of a location in a time range',
                querystring: locationConflictQuerySchema,
                response: { 200: locationConflictListSchema },
            },
        },
        async ({ actor, query }) => ({ items: await listLocationConflicts(server.pool, actor, query) }),
    );
}
