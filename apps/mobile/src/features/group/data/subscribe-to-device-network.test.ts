import { addNetworkStateListener } from 'expo-network';

import { subscribeToDeviceNetwork } from './subscribe-to-device-network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

it.each([
  [{ isConnected: false, isInternetReachable: false }, 'none'],
  [{ isConnected: true, isInternetReachable: false }, 'local'],
  [{ isConnected: true, isInternetReachable: true }, 'internet'],
])('converts %j to %s', (event, expected) => {
  const listener = jest.fn();
  addNetworkStateListener.mockImplementation((onEvent) => onEvent(event));

  subscribeToDeviceNetwork(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
