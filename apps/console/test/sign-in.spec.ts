import { expect } from '@playwright/test';

import { createUniqueEmail } from '../../server/test/test-server';
import { test } from './support/fixtures';
import { clickButton, submitField } from './support/page-actions';

async function requestCode(page, server) {
  const email = createUniqueEmail();
  await page.goto('/');
  await submitField(page, 'E-mail', email);
  await page.getByLabel('Code').waitFor();
  return server.inbox.getSignInCode(email);
}

test('signs in and creates a group', async ({ page, server }) => {
  await submitField(page, 'Code', await requestCode(page, server));

  await submitField(page, 'Group name', 'Lake Patrol');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'Lake Patrol'
  );
});

test('joins a group with its invite code', async ({ page, server, group }) => {
  await submitField(page, 'Code', await requestCode(page, server));

  await submitField(
    page,
    'Invite code',
    await server.createInviteCode(group.leader)
  );

  await expect(page.getByText('Live', { exact: true })).toBeVisible();
});

test('names a wrong code', async ({ page, server }) => {
  const code = await requestCode(page, server);

  await submitField(
    page,
    'Code',
    code.slice(0, 5) + ((Number(code[5]) + 1) % 10)
  );

  await expect(page.getByRole('alert')).toContainText('wrong or too old');
});

test('deletes the account', async ({ page, server, group }) => {
  await group.openConsole('/manage/account', await group.addMember());

  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete for good');
  await page.getByLabel('E-mail').waitFor();

  const { body } = await server.sendRequest('GET /group', group.leader);
  expect(body.members).toMatchObject([{ userId: group.leader.userId }]);
});
