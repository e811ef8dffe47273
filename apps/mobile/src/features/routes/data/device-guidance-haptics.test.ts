import { notificationAsync } from 'expo-haptics';
import { AppState, Vibration } from 'react-native';

import { deviceGuidanceHaptics } from './device-guidance-haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

it.each([
  ['reached', 'success'],
  ['overshot', 'warning'],
])('plays %s as %s feedback in the foreground', async (signal, expected) => {
  AppState.currentState = 'active';

  await deviceGuidanceHaptics.playSignal(signal);

  expect(notificationAsync).toHaveBeenLastCalledWith(expected);
});

it('vibrates in the background', async () => {
  AppState.currentState = 'background';
  const vibrate = jest.spyOn(Vibration, 'vibrate');

  await deviceGuidanceHaptics.playSignal('reached');

  expect(vibrate).toHaveBeenCalledTimes(1);
});
