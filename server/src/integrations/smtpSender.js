import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

/** EmailSender: `send({ to: { name, address }, subject, text })` submits one plain-text message to `smtpUrl`. */
export function createSmtpSender({ smtpUrl, from, timeoutMs = SMTP_TIMEOUT_MS }) {
    const { username, password } = new URL(smtpUrl);
    const transport = createTransport(
        {
            url: smtpUrl,
            // With credentials, a server that does not complete STARTTLS is never asked to authenticate.
            requireTLS: Boolean(username || password),
            dnsTimeout: timeoutMs,
            connectionTimeout: timeoutMs,
            greetingTimeout: timeoutMs,
            socketTimeout: timeoutMs,
        },
        // Auto-Submitted (RFC 3834) suppresses out-of-office replies.
        { from, headers: { 'Auto-Submitted': 'auto-generated' } },
    );
    return {
        async send({ to, subject, text }) {
            await transport.sendMail({ to, subject, text });
        },
    };
}
