/* global process -- Expo inlines process.env.EXPO_PUBLIC_* at build time. */
import { App } from '@crewdue/app/App.jsx';

import './browser.css';
import { DateTimePicker } from './DateTimePicker.jsx';
import { networkMonitor } from './networkMonitor.js';
import { createBrowserPushGateway } from './pushGateway.js';
import { tokenStorage } from './tokenStorage.js';

// A test sets window.crewdueApiBaseUrl in an init script, so one bundle serves any number of test servers.
const apiBaseUrl = window.crewdueApiBaseUrl ?? process.env.EXPO_PUBLIC_API_BASE_URL;

const platformModules = {
    apiBaseUrl,
    tokenStorage,
    pushGateway: createBrowserPushGateway({ apiBaseUrl }),
    networkMonitor,
    DateTimePicker,
};

/** The app with the browser's stand-ins for the phone's platform modules. */
export function BrowserApp() {
    return <App platformModules={platformModules} />;
}
