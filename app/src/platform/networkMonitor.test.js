import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor.js';

const API_BASE_URL = 'https://crewdue.example.com/api';

test("createNetworkMonitor probes the server's health route on both platforms", () => {
    createNetworkMonitor(API_BASE_URL);

    expect(NetInfo.configure).toHaveBeenLastCalledWith({
        reachabilityUrl: 'https://crewdue.example.com/api/health',
        useNativeReachability: false,
    });
});

test.each([
    { isConnected: true, isInternetReachable: true, expectedIsOnline: true },
    { isConnected: true, isInternetReachable: null, expectedIsOnline: true },
    { isConnected: null, isInternetReachable: null, expectedIsOnline: true },
    { isConnected: true, isInternetReachable: false, expectedIsOnline: false },
    { isConnected: false, isInternetReachable: null, expectedIsOnline: false },
])(
    'isConnected $isConnected and isInternetReachable $isInternetReachable give isOnline $expectedIsOnline',
    ({ expectedIsOnline, ...networkState }) => {
        const listener = jest.fn();
        createNetworkMonitor(API_BASE_URL).subscribe(listener);

        const [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;
        emitNetworkState(networkState);

        expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
    },
);
