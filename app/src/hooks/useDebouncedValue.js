import { useEffect, useState } from 'react';

const FRAME_DURATION_MS = 16;

/** Returns the latest `value` that stayed unchanged for `delayMs`. */
export function useDebouncedValue(value, delayMs, initialValue = value) {
    const [debouncedValue, setDebouncedValue] = useState(initialValue);
    useEffect(() => {
        const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
        return () => clearTimeout(timeoutId);
    }, [value, delayMs]);
    return debouncedValue;
}

/**
 * Returns `value` one frame late. Unlike useDeferredValue, its render cannot be interrupted: FlashList stores its data
 * during a render, and throws if React then discards that render.
 */
export function useNextFrameValue(value, initialValue) {
    return useDebouncedValue(value, FRAME_DURATION_MS, initialValue);
}
