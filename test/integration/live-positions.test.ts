import { afterAll, describe, expect, it } from 'vitest';

import { buildFix } from '../../apps/mobile/test/support/builders';
import { createTestServer } from '../../apps/server/test/test-server';
import { startPhone } from './start-phone';

const SEND_INTERVAL_MS = 15_000;

const server = await createTestServer();
afterAll(server.close);

describe('acceptance check 9: two members of one group', () => {
  it('shows the move of A to B with the fix of the next interval', async () => {
    const memberA = await server.signInLeader();
    const phoneA = await startPhone(server, memberA);
    const phoneB = await startPhone(server, await server.signInMember(memberA));
    await phoneA.group.setSharing(true);
    const gps = phoneA.device.locationProvider;
    gps.emitFix(
      buildFix({ lat: 59.91, timeMs: Date.now() - SEND_INTERVAL_MS })
    );

    gps.emitFix(buildFix({ lat: 59.9102 }));

    await expect
      .poll(
        () =>
          phoneB.group.store.getState().reportsByEntityId.get(memberA.userId)
            ?.lat
      )
      .toBe(59.9102);
  });
});
