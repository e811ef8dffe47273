import { expect, onTestFinished } from 'vitest';

import { createServices } from '@/create-services';

import { createTestDevice } from '../../apps/mobile/test/support/test-device';
import { openNodeSocket } from '../../dev/server/open-node-socket';

/** Runs the phone's services against `server`, signed in as `user` and live. */
export async function startPhone({ baseUrl, inbox }, { email }) {
  const device = await createTestDevice({ fetch, openSocket: openNodeSocket });
  const services = await createServices(device);
  await services.location.setForeground(true);

  await services.account.requestCode({ baseUrl, email });
  await services.account.verifyCode(
    { baseUrl, email },
    inbox.getSignInCode(email)
  );
  onTestFinished(() => services.account.discardRevokedSession());
  await expect
    .poll(() => services.group.store.getState().connection.status)
    .toBe('live');

  return { device, ...services };
}
