export const CHANNEL_LABELS = {
    push: { label: 'Push', icon: 'bell', description: 'Updates and reminders' },
    email: { label: 'Email', icon: 'mail', description: 'Reminders only' },
    sms: { label: 'SMS', icon: 'message-square', description: 'Reminders only' },
};

/** Returns the user's words for the missing set-up that stops `channel` from working, or null. */
export function describeChannelProblem(channel, { member, configuredChannels, pushStatus }) {
    if (!configuredChannels[channel]) {
        return `${CHANNEL_LABELS[channel].label} is not set up on your company’s server. Ask your admin.`;
    }
    if (channel === 'push' && pushStatus === 'unavailable') {
        return 'Push is not set up on this phone. You still get notifications in the app.';
    }
    if (channel === 'email' && !member.email) {
        return 'Your profile has no email address. Add one in your company’s CRM.';
    }
    if (channel === 'sms' && !member.phone) {
        return 'Your profile has no phone number. Add one in your company’s CRM.';
    }
    return null;
}
