import { expect } from '@playwright/test';

import { grantSubscription } from '../../server/src/features/groups/subscriptions';
import { test } from './support/fixtures';

test('says that the subscription has expired', async ({
  page,
  server,
  group,
}) => {
  await group.openConsole();

  await grantSubscription(server.database, {
    email: group.leader.email,
    endsAt: new Date('2020-01-01'),
  });

  await expect(page.getByText('Subscription expired')).toBeVisible();
});

test('closes the map for a removed member', async ({ page, server, group }) => {
  const mira = await group.addMember();
  await group.openConsole('/', mira);

  await server.sendRequest(
    `DELETE /group/members/${mira.userId}`,
    group.leader
  );

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'Join a group'
  );
});
