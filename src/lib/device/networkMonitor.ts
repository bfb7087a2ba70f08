import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and after every change. */
  subscribe(listener: (isOnline: boolean) => void): void;
}

export const netInfoNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // The reachability probe calls a third-party host and reports a slow network as offline.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
