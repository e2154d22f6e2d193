// Replaces native modules with the mocks that their libraries ship. jest-expo mocks the Expo modules.
import { cleanupAsync } from '@testing-library/react-native/pure';
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

// The date and time picker requires these modules at import on Android, and ships no mock of them.
for (const moduleName of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
    NativeModules[moduleName] = { open: jest.fn(), dismiss: jest.fn() };
}

// The library's own clean-up first yields to the event loop, where timers and responses would update state outside act().
afterEach(() => cleanupAsync());
