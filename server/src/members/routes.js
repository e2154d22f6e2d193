import { memberListResponseSchema, profileResponseSchema } from '@crewdue/domain/accounts/responses';
import { getConfiguredChannels } from '../integrations/senders.js';
import { listMembers } from './repository.js';

export default async function registerMemberRoutes(server) {
    const configuredChannels = getConfiguredChannels(server);

    server.get(
        '/me',
        { schema: { summary: "Get the caller's profile and organisation", response: { 200: profileResponseSchema } } },
        async ({ actor: { organisation, ...member } }) => ({
            member,
            organisation,
            configured_channels: configuredChannels,
        }),
    );

    server.get(
        '/members',
        {
            schema: {
                summary: 'List the members, inactive ones included',
                response: { 200: memberListResponseSchema },
            },
        },
        async ({ actor }) => ({ items: await listMembers(server.pool, actor.org_id) }),
    );
}
