import { requestGateway } from './gatewayRequest.js';

/** SmsSender: `send({ to, text })` is a GET on `urlTemplate`, with `{to}` and `{text}` URL-encoded. */
export function createSmsGatewaySender({ urlTemplate, timeoutMs }) {
    return {
        async send(message) {
            const url = urlTemplate.replace(/\{(to|text)\}/g, (placeholder, key) => encodeURIComponent(message[key]));
            const response = await requestGateway('SMS gateway', url, { timeoutMs });
            await response.body?.cancel();
        },
    };
}
