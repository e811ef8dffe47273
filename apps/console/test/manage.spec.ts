import { expect } from '@playwright/test';

import { CAMP, test } from './support/fixtures';
import {
  clickButton,
  getMarker,
  getRow,
  submitField,
} from './support/page-actions';

test('makes a member a leader', async ({ page, server, group }) => {
  const mira = await group.addMember();
  await group.openConsole('/manage/members');

  await page.getByLabel('Role of Mira').selectOption('Leader');

  await expect
    .poll(() => server.sendRequest('GET /me', mira))
    .toMatchObject({ body: { role: 'leader' } });
});

test('steps down as leader', async ({ page, server, group }) => {
  const mira = await group.addMember();
  await server.sendRequest(`PATCH /group/members/${mira.userId}`, {
    token: group.leader.token,
    body: { role: 'leader' },
  });
  await group.openConsole('/manage/members', mira);

  await page.getByLabel('Role of Mira').selectOption('Member');
  await clickButton(page, 'Step down');

  await expect
    .poll(() => server.sendRequest('GET /me', mira))
    .toMatchObject({ body: { role: 'member' } });
});

test('removes a member', async ({ page, server, group }) => {
  const mira = await group.addMember();
  await group.openConsole('/manage/members');

  await clickButton(page, 'Remove Mira');
  await clickButton(page, 'Remove');

  await expect
    .poll(() => server.sendRequest('GET /me', mira))
    .toMatchObject({ body: { group: null } });
});

test('shows an invite code that admits a user', async ({
  page,
  server,
  group,
}) => {
  await group.openConsole('/manage/invite');
  await clickButton(page, 'Create an invite');
  const code = await page.getByText(/^\w{5}-\w{5}$/).textContent();
  const { token } = await server.signInUser();

  const { body } = await server.sendRequest('POST /group/join', {
    token,
    body: { code },
  });

  expect(body.id).toBe(group.leader.groupId);
});

test('shows an added tracker on the map', async ({ page, server, group }) => {
  await group.openConsole('/manage/trackers');
  await page.getByLabel('IMEI').fill('35 209900 176148 1');
  await submitField(page, 'Name', 'Truck');
  await getRow(page, 'Waiting for first contact').waitFor();

  await server.sendRequest(
    `GET /trackers/osmand?id=352099001761481&lat=${CAMP.lat}&lon=${CAMP.lon}`
  );
  await page.getByRole('link', { name: 'Back to the map' }).click();
  await getRow(page, /Truck.*\d s/).click();

  await expect(getMarker(page, 'Truck')).toBeVisible();
});

test('says that the server sells no subscription', async ({ page, group }) => {
  await group.openConsole('/manage/subscription');

  await expect(page.getByText('does not sell subscriptions')).toBeVisible();
});
