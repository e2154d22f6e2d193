import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends each new non-empty `message` to the screen reader. On iOS and Android, Text ignores `aria-live`. */
export function useAnnouncement(message) {
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}
