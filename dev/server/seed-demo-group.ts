import { randomUUID } from 'node:crypto';

import type { Database } from '@northing/server/core/database/open-database';
import type { Caller } from '@northing/server/features/auth/caller';
import { hashSecret } from '@northing/server/features/auth/hash-secret';
import {
  createSession,
  findCaller,
} from '@northing/server/features/auth/sessions';
import {
  findOrCreateUser,
  renameUser,
} from '@northing/server/features/auth/users';
import { createInvite } from '@northing/server/features/groups/invites';
import {
  createGroup,
  joinGroup,
} from '@northing/server/features/groups/membership';
import { grantSubscription } from '@northing/server/features/groups/subscriptions';
import type { MapStorage } from '@northing/server/features/maps/upload-map';
import { trackers } from '@northing/server/features/trackers/tracker-tables';

import {
  DEMO_GROUP_NAME,
  DEMO_TRACKER,
  type DemoUser,
  SIMULATED_TEAMMATES,
  TEST_LOGINS,
} from '../demo/demo-group';
import { seedDemoMap } from './seed-demo-map';

const SUBSCRIPTION_LENGTH_MS = 365 * 24 * 3_600_000;

interface SeededUser {
  readonly token: string;
  readonly caller: Caller;
}

/** Creates whatever is missing of the demo group. Returns the teammates' tokens. */
export async function seedDemoGroup({
  database,
  archives,
}: MapStorage): Promise<string[]> {
  const { caller: leader } = await seedUser(database, TEST_LOGINS.leader);
  const group =
    leader.group ??
    (await createGroup(database, { caller: leader, name: DEMO_GROUP_NAME }));
  const { code } = await createInvite(database, group.id);
  await grantSubscription(database, {
    email: leader.email,
    endsAt: new Date(Date.now() + SUBSCRIPTION_LENGTH_MS),
  });
  await seedTracker(database, group.id);
  await seedDemoMap({ database, archives }, group.id);

  async function seedMember(user: DemoUser): Promise<string> {
    const { token, caller } = await seedUser(database, user);
    if (caller.group === null) await joinGroup(database, { caller, code });
    return token;
  }

  await seedMember(TEST_LOGINS.member);
  return Promise.all(SIMULATED_TEAMMATES.map(seedMember));
}

async function seedTracker(database: Database, groupId: string): Promise<void> {
  await database
    .insert(trackers)
    .values({ ...DEMO_TRACKER, id: randomUUID(), groupId })
    .onConflictDoNothing();
}

async function seedUser(
  database: Database,
  { email, name }: DemoUser
): Promise<SeededUser> {
  const userId = await findOrCreateUser(database, email);
  const token = await createSession(database, userId);
  const caller = await findCaller(database, hashSecret(token));
  if (caller === null) throw new Error(`no session was stored for ${email}`);

  const renamedCaller = { ...caller, name };
  await renameUser(database, renamedCaller);
  return { token, caller: renamedCaller };
}
