import uuid from 'react-native-uuid';

/** Returns a UUID from `Math.random`, which must not be used as a secret. */
export function createId(): string {
  return uuid.v4();
}
