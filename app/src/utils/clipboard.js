import { setStringAsync } from 'expo-clipboard';
import { enqueueToast } from '../stores/toastStore.js';

/** Copies `text`, and reports the result in a toast that calls it `subject`, such as "Summary". */
export async function copyText(text, subject) {
    const isCopied = await setStringAsync(text).catch(() => false);
    enqueueToast({
        message: isCopied ? `${subject} copied` : `Couldn’t copy the ${subject.toLowerCase()}`,
        isBrief: isCopied,
    });
}
