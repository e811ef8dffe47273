import { expect, test } from '@playwright/test';

import { clickButton, openPreview } from './preview-page';

const EMAIL = 'noor@northing.test';

/** Installing the demo map is the slowest step of a start. */
function skipDemoMap(page) {
  return page.addInitScript(() => {
    localStorage.simulator ??= JSON.stringify({
      state: { isDemoMapPending: false, gps: 'standing' },
    });
  });
}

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
}) => {
  test.slow();
  const memberPage = await browser.newPage();
  await Promise.all([page, memberPage].map(skipDemoMap));
  const leader = await openPreview(page);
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
