import { buildFix } from '../../apps/mobile/test/support/builders';
import { waitUntil } from './start-phone';

export function raiseEmergency(phone) {
  const { account } = phone.account.store.getState().session;
  return phone.group.raiseEmergency(account);
}

export async function editEmergency(phone, changes) {
  const [emergency] = phone.listObjects();
  await phone.objects.updateObject(emergency, changes);
  await waitUntil(() => phone.countPending() === 0);
}

export async function sendPendingObjects(phone) {
  phone.restoreNetwork();
  await waitUntil(() => phone.countPending() === 0);
}

export async function raiseAndDeliverEmergency(phone, teammatePhone) {
  await raiseEmergency(phone);
  await waitUntil(
    () => phone.countPending() === 0 && teammatePhone.listObjects().length === 1
  );
}

export async function emitFixWithScreenOff(phone, overrides) {
  await phone.location.setForeground(false);
  await phone.device.locationProvider.emitBackgroundFixes([
    buildFix({ lat: 7, ...overrides }),
  ]);
}
