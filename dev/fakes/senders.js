function createFakeSender(log, describeMessage) {
    const sentMessages = [];
    return {
        sentMessages,
        async send(message) {
            sentMessages.push(message);
            log?.(describeMessage(message));
        },
    };
}

/** Returns a PushSender, an EmailSender and an SmsSender that record each message and pass a summary to `log`. */
export function createFakeSenders({ log } = {}) {
    return {
        pushSender: createFakeSender(log, ({ token, title, body }) => `Push to ${token}: ${title}: ${body}`),
        emailSender: createFakeSender(log, ({ to, subject, text }) => `Email to ${to.address}: ${subject}\n${text}`),
        smsSender: createFakeSender(log, ({ to, text }) => `SMS to ${to}: ${text}`),
    };
}
