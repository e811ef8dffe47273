import { FakeNotificationPermission } from '../../../../../dev/fakes/fake-notification-permission';
import { createMemoryStorage } from '../../../test/support/test-device';
import { createNotificationsFeature } from './create-notifications-feature';

let permission;
let dependencies;
let notifications;

beforeEach(async () => {
  permission = new FakeNotificationPermission('denied');
  jest.spyOn(permission, 'openSettings');
  dependencies = {
    keyValueStorage: createMemoryStorage(),
    notificationPermission: permission,
  };
  notifications = await createNotificationsFeature(dependencies);
});

it('does not open the settings when the user refuses in the system dialog', async () => {
  permission.dialogAnswer = 'blocked';

  await notifications.requestPermission();

  expect(permission.openSettings).not.toHaveBeenCalled();
});

it('opens the settings when the system dialog is blocked', async () => {
  permission.status = 'blocked';
  await notifications.refreshStatus();

  await notifications.requestPermission();

  expect(permission.openSettings).toHaveBeenCalledTimes(1);
});

it('keeps the prompt dismissed after a restart', async () => {
  await notifications.dismissPrompt();

  const { store } = await createNotificationsFeature(dependencies);

  expect(store.getState().isPromptAnswered).toBe(true);
});
