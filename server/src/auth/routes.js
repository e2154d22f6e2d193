import { signInResponseSchema } from '@crewdue/domain/accounts/responses';
import { signInSchema } from '@crewdue/domain/accounts/schemas';
import { z } from 'zod';
import { getClientAddress } from '../http/rateLimit.js';
import { signIn } from './service.js';
import { deleteSession } from './sessions.js';

export default async function registerAuthRoutes(server) {
    server.post(
        '/auth/sign-in',
        {
            config: { isPublic: true },
            schema: {
                summary: 'Sign in with a CRM account',
                body: signInSchema,
                response: { 200: signInResponseSchema },
            },
        },
        (request) => signIn(server, request.body, getClientAddress(request)),
    );

    server.post(
        '/auth/sign-out',
        { schema: { summary: 'End the session and remove its device', response: { 204: z.null() } } },
        async (request, reply) => {
            await deleteSession(server.pool, request.sessionId);
            return reply.code(204).send();
        },
    );
}
