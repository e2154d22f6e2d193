import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';

function compileValidator({ schema }) {
    return (input) => {
        const result = schema.safeParse(input);
        return result.success ? { value: result.data } : { error: result.error };
    };
}

/**
 * Registers the routes.js of every feature directory. Zod schemas validate the input. Response schemas document the
 * API and are enforced by the tests, not on each request.
 */
export async function registerApiRoutes(server) {
    server.setValidatorCompiler(compileValidator);
    server.setSerializerCompiler(() => (body) => JSON.stringify(body));
    await server.register(autoload, {
        dir: fileURLToPath(new URL('..', import.meta.url)),
        matchFilter: /^\/[^/]+\/routes\.js$/,
        dirNameRoutePrefix: false,
        forceESM: true,
    });
}
