import uuid from 'react-native-uuid';

/** Returns a UUID that depends only on the UUID `parentId` and on `name`. */
export function deriveId(parentId: string, name: string): string {
  return String(uuid.v5(name, parentId));
}
