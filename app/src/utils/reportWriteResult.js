import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { enqueueToast } from '../stores/toastStore.js';
import { describeError } from './errorMessages.js';

/** Gives a light haptic once a one-tap write is queued, or a toast if it could not be. */
export async function reportWriteResult(writePromise) {
    try {
        await writePromise;
        impactAsync(ImpactFeedbackStyle.Light);
    } catch (error) {
        enqueueToast({ message: describeError(error) });
    }
}
