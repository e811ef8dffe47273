import { expect } from '@playwright/test';

import { fetchSignInCode, test } from './support/fixtures';
import { clickButton, openPreview } from './support/preview-page';

const EMAIL = 'noor@northing.test';

async function createInviteCode({ app, controlPanel }) {
  await clickButton(controlPanel, 'Robin Hale');
  await clickButton(app, /^Live/);
  await app.getByRole('switch', { name: 'Share my position' }).click();
  await clickButton(app, 'Invite people');
  const code = await app.getByText(/^\w{5}-\w{5}$/).textContent();
  await clickButton(app, 'Back');
  await clickButton(app, 'Back');
  return code;
}

async function acceptInvite(page, { serverUrl, code }) {
  const query = new URLSearchParams({ server: serverUrl, code });
  const { app, controlPanel } = await openPreview(page, `/join?${query}`);
  await clickButton(controlPanel, /^full$/i);
  await clickButton(app, 'Connect and join');

  await app.getByLabel('E-mail').fill(EMAIL);
  await clickButton(app, 'Send code');
  const codeField = app.getByLabel('Code', { exact: true });
  await codeField.waitFor();
  await codeField.fill(await fetchSignInCode(serverUrl, EMAIL));
  await clickButton(app, 'Sign in');

  await clickButton(app, /^Keep/);
  await clickButton(page.getByRole('dialog'), /^Share$/);
  await clickButton(app, 'Back');
  return app;
}

async function publishPoint(app) {
  await clickButton(app, 'Menu');
  await clickButton(app, /^Objects/);
  await app.getByRole('button', { name: 'Add object' }).first().click();
  await app
    .getByLabel('Coordinate', { exact: true })
    .fill('13T EK 94200 20960');
  await app.getByLabel('Name', { exact: true }).fill('Rally point');
  await app.getByRole('switch', { name: 'Publish to group' }).click();
  await clickButton(app, /^Save$/);
}

test('takes two phones from an invite to a shared picture', async ({
  page,
  browser,
  serverUrl,
}) => {
  test.slow();
  const memberPage = await browser.newPage();
  const leader = await openPreview(page);
  const code = await createInviteCode(leader);
  const memberApp = await acceptInvite(memberPage, { serverUrl, code });

  await publishPoint(leader.app);

  await expect(
    leader.app.getByRole('button', { name: /^noor,/ })
  ).toBeVisible();
  await expect(
    memberApp.getByRole('button', { name: /^Robin Hale,/ })
  ).toBeVisible();
  await expect(
    memberApp.getByRole('button', { name: 'Rally point' })
  ).toBeVisible();
  await memberPage.close();
});
