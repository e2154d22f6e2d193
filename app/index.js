import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from './App.jsx';
import { DateTimePicker } from './src/platform/DateTimePicker.jsx';
import { createNetworkMonitor } from './src/platform/networkMonitor.js';
import { pushGateway } from './src/platform/pushGateway.js';
import { tokenStorage } from './src/platform/tokenStorage.js';

const { apiBaseUrl } = Constants.expoConfig.extra;

const platformModules = {
    apiBaseUrl,
    tokenStorage,
    pushGateway,
    networkMonitor: createNetworkMonitor(apiBaseUrl),
    DateTimePicker,
};

function PhoneApp() {
    return <App platformModules={platformModules} />;
}

registerRootComponent(PhoneApp);
