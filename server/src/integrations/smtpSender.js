import { createTransport } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';

const SMTP_TIMEOUT_MS = 15_000;
const ENCODED_WORD_LENGTH = 52;

/** nodemailer leaves ASCII as it is, and a mail client would decode a literal "=?...?=" in it as an encoded word. */
function escapeSubject(subject) {
    return subject.includes('=?') ? encodeWord(subject, 'Q', ENCODED_WORD_LENGTH) : subject;
}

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
            await transport.sendMail({ to, subject: escapeSubject(subject), text });
        },
    };
}
