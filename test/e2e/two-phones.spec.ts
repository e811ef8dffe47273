import { expect, test } from '@playwright/test';

import { clickButton, openPreview } from './preview-page';

const EMAIL = 'noor@northing.test';

async function createInviteCode({ app, controlPanel }) {
  await clickButton(controlPanel, 'Robin Hale');
  await clickButton(app, /^Live/);
  await app.getByRole('switch', { name: 'Share my position' }).click();
  await clickButton(app, 'Invite people');
  const code = await app.getByText(/^\w{5}-\w{5}$/).textContent();
  await clickButton(app, 'Back');
  return code;
}

async function acceptInvite(page, code) {
  const server = process.env.SERVER_URL;
  await page.goto(
    `${process.env.PREVIEW_URL}/join?${new URLSearchParams({ server, code })}`
  );
  await clickButton(page.locator('.control-panel'), /^full$/i);
  const app = page.locator('.preview-phone');
  await clickButton(app, 'Connect and join');

  await app.getByLabel('E-mail').fill(EMAIL);
  await clickButton(app, 'Send code');
  const codeField = app.getByLabel('Code', { exact: true });
  await codeField.waitFor();
  const mail = await page.request.get(`${server}/dev/sign-in-code/${EMAIL}`);
  await codeField.fill((await mail.json()).code);
  await clickButton(app, 'Sign in');

  await clickButton(page.getByRole('dialog'), /^Share$/);
  await clickButton(app, 'Back');
  return app;
}

async function publishPoint(app) {
  await app.click({ position: { x: 100, y: 250 }, delay: 1500 });
  await app.getByRole('button', { name: 'Edit', exact: true }).first().click();
  await app.getByLabel('Name', { exact: true }).fill('Rally point');
  await app.getByRole('switch', { name: 'Publish to group' }).click();
  await clickButton(app, /^Save$/);
}

test('takes two phones from an invite to a shared picture', async ({
  page,
  browser,
}) => {
  test.slow();
  const leader = await openPreview(page);
  const memberPage = await browser.newPage();
  const memberApp = await acceptInvite(
    memberPage,
    await createInviteCode(leader)
  );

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
