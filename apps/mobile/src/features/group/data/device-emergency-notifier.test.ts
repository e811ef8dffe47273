import * as Notifications from 'expo-notifications';
import { Vibration } from 'react-native';

import { deviceEmergencyNotifier } from './device-emergency-notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { MAX: 7 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = {
  emergencyId: 'e1',
  title: 'Alex needs help',
  body: '',
  hasPosition: true,
};
const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

beforeEach(() => jest.clearAllMocks());

it('presents a notification at once, with the Go to action', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await deviceEmergencyNotifier.showNotification(NOTIFICATION);

  const [categoryIdentifier, actions] =
    Notifications.setNotificationCategoryAsync.mock.lastCall;
  expect(actions).toMatchObject([{ buttonTitle: 'Go to' }]);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    {
      identifier: 'e1',
      content: { categoryIdentifier },
      trigger: { channelId: 'emergency' },
    },
  ]);
});

it('vibrates without the permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await deviceEmergencyNotifier.showNotification(NOTIFICATION);

  expect(vibrate).toHaveBeenCalledTimes(1);
});

it('delivers the response that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: 'goTo',
    notification: { request: { identifier: 'e1' } },
  });

  deviceEmergencyNotifier.subscribeToResponses(listener);

  expect(listener).toHaveBeenCalledWith({ emergencyId: 'e1', action: 'go-to' });
});
