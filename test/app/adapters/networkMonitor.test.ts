import NetInfo from '@react-native-community/netinfo';

import { netInfoNetworkMonitor } from '@/lib/device/networkMonitor';

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation((handleState) => handleState({ isConnected }));
  const listener = jest.fn();
  netInfoNetworkMonitor.subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});
