import NetInfo from '@react-native-community/netinfo';

/** Reports whether the server at `apiBaseUrl` is reachable. Unknown reachability counts as online. */
export function createNetworkMonitor(apiBaseUrl) {
    // NetInfo's defaults probe a Google host, which says nothing about a server on a private network.
    NetInfo.configure({ reachabilityUrl: `${apiBaseUrl}/health`, useNativeReachability: false });

    return {
        subscribe(listener) {
            return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
                listener(isConnected !== false && isInternetReachable !== false);
            });
        },
    };
}
