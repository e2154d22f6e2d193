/** The Android notification channel that the app creates and that the server addresses. */
export const ANDROID_CHANNEL_ID = 'default';

/** What `PushGateway.registerDevice` resolves to, in place of a token, without notification permission. */
export const PERMISSION_DENIED = 'denied';
