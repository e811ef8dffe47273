import { createMemoryStorage } from '../../../test/support/test-device';
import { createSettingsFeature } from './create-settings-feature';

async function loadSettings(keyValueStorage) {
  return (await createSettingsFeature({ keyValueStorage })).store.getState();
}

it('stores both of two concurrent changes', async () => {
  const keyValueStorage = createMemoryStorage();
  const { updateSettings } = await createSettingsFeature({ keyValueStorage });

  await Promise.all([
    updateSettings({ units: 'nautical' }),
    updateSettings({ theme: 'night' }),
  ]);

  expect(await loadSettings(keyValueStorage)).toMatchObject({
    units: 'nautical',
    theme: 'night',
  });
});

it('replaces only the invalid field of stored settings', async () => {
  const keyValueStorage = createMemoryStorage();
  await keyValueStorage.setItem(
    'settings.v1',
    '{"units":"imperial","sendIntervalSec":2}'
  );

  expect(await loadSettings(keyValueStorage)).toMatchObject({
    units: 'imperial',
    sendIntervalSec: 15,
  });
});
