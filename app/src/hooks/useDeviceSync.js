import { saveDevice } from '../api/devices.js';
import { updatePreferences } from '../api/preferences.js';
import { usePushReceipt } from './usePushReceipt.js';
import { usePushRegistration } from './usePushRegistration.js';
import { useServerQuery } from './useServerQuery.js';

// These queries run whichever screen is focused, and again at each launch.
const BACKGROUND_QUERY_OPTIONS = { isPersisted: false, subscribed: true };

const TIMEZONE_QUERY = {
    ...BACKGROUND_QUERY_OPTIONS,
    queryKey: ['deviceTimezone'],
    load: () => ({ timezone: Intl.DateTimeFormat().resolvedOptions().timeZone }),
};

/** Calls `sendValue(apiClient, value)` whenever `value` changes, and again on each refresh until it succeeds. */
function useValueReport(value, sendValue) {
    useServerQuery({
        ...BACKGROUND_QUERY_OPTIONS,
        queryKey: ['deviceReport', value],
        load: (apiClient) => sendValue(apiClient, value).then(() => true),
        enabled: (query) => value !== undefined && !query.state.data,
        // A value that recurs, such as the home timezone after a trip, must be sent again.
        gcTime: 0,
    });
}

/** Reports this phone's push token and timezone to the server, and handles its pushes. Mount it once. */
export function useDeviceSync() {
    useValueReport(usePushRegistration().device, saveDevice);
    useValueReport(useServerQuery(TIMEZONE_QUERY).data, updatePreferences);
    usePushReceipt();
}
