import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from './secure-token-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  setItemAsync: jest.fn(),
}));

it('writes the token so that a locked phone can read it', async () => {
  await secureTokenStorage.writeToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'sessionToken',
    'token-1',
    {
      keychainAccessible: 'after-first-unlock-this-device-only',
    }
  );
});
