import { Linking, Share } from 'react-native';
import { enqueueToast } from '../../stores/toastStore.js';

const OPEN_FAILURE_MESSAGES = {
    join: 'Couldn’t open the link. Copy it instead.',
    call: 'This device can’t make calls. Copy the number instead.',
};

/** `action` comes from `parseLocation`, so its scheme is http, https or tel. */
export async function openLocationAction(action) {
    try {
        await Linking.openURL(action.url);
    } catch {
        enqueueToast({ message: OPEN_FAILURE_MESSAGES[action.type] });
    }
}

export async function shareLocation(text) {
    try {
        await Share.share({ message: text });
    } catch (error) {
        // A browser rejects with AbortError when the user dismisses its share sheet.
        if (error.name !== 'AbortError') {
            enqueueToast({ message: 'Sharing isn’t available here. Copy the location instead.' });
        }
    }
}
