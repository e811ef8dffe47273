import { getBatteryLevelAsync } from 'expo-battery';
import { fromAsyncThrowable } from 'neverthrow';

/** A position is worth sending without the level, so a failure gives `null`. */
export async function readDeviceBatteryPercent(): Promise<number | null> {
  // The level is between 0 and 1, or -1 if it is unknown.
  const level = await fromAsyncThrowable(getBatteryLevelAsync)().unwrapOr(-1);
  return level < 0 ? null : Math.round(level * 100);
}
