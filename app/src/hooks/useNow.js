import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 10_000;

/** Returns the current time, updated every 10 s and when the app returns to the foreground. */
export function useNow() {
    const [now, setNow] = useState(() => new Date());
    useEffect(() => {
        function updateNow() {
            setNow(new Date());
        }
        const intervalId = setInterval(updateNow, TICK_INTERVAL_MS);
        const subscription = AppState.addEventListener('change', updateNow);
        return () => {
            clearInterval(intervalId);
            subscription.remove();
        };
    }, []);
    return now;
}
