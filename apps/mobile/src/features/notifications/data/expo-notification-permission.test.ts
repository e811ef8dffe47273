import { getPermissionsAsync } from 'expo-notifications';

import { expoNotificationPermission } from './expo-notification-permission';

jest.mock('expo-linking', () => ({}));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('converts %j to %s', async (response, expected) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await expoNotificationPermission.getStatus()).toBe(expected);
});
