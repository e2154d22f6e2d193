export const DELIVERY_CHANNELS = ['push', 'email', 'sms'];

export const LEAD_MINUTES_OPTIONS = [15, 30, 60, 1440];

/** A `timezone` of null means the organisation's timezone. */
export const DEFAULT_PREFERENCES = { push: true, email: true, sms: false, lead_minutes: 30, timezone: null };
