/**
 * Fastify plugin that stands in for Apple's and Google's push services: it gives each message of the fake PushSender,
 * once, to the browser tab that has the message's token.
 */
export async function registerPushInboxRoutes(server) {
    const deliveredMessages = new WeakSet();

    server.get('/dev/pushes/:token', { logLevel: 'silent' }, async (request) => {
        const messages = (server.pushSender?.sentMessages ?? []).filter(
            (message) => message.token === request.params.token && !deliveredMessages.has(message),
        );
        messages.forEach((message) => deliveredMessages.add(message));
        return messages;
    });
}
