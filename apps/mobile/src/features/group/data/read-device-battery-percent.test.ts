import { getBatteryLevelAsync } from 'expo-battery';

import { readDeviceBatteryPercent } from './read-device-battery-percent';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));

it.each([
  [0.8199, 82],
  [0, 0],
  [-1, null],
])('converts the level %d to %p', async (level, expected) => {
  getBatteryLevelAsync.mockResolvedValue(level);

  expect(await readDeviceBatteryPercent()).toBe(expected);
});
