import { preferencesSchema } from '@crewdue/domain/preferences/schemas';
import { findPreferences, upsertPreferences } from './repository.js';

export default async function registerPreferenceRoutes(server) {
    const response = { 200: preferencesSchema };

    server.get('/preferences', { schema: { summary: 'Read notification preferences', response } }, ({ actor }) =>
        findPreferences(server.pool, actor.id),
    );

    server.put(
        '/preferences',
        { schema: { summary: 'Replace notification preferences', body: preferencesSchema, response } },
        ({ actor, body }) => upsertPreferences(server.pool, actor.id, body),
    );
}
