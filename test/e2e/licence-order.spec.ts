import { expect, test } from '@playwright/test';

import { clickButton } from './preview-page';

/** Orders in the app, confirms the payment, and returns the key's mail. */
async function buyLicence(page, email) {
  await page.goto(`${process.env.PREVIEW_URL}/buy-features`);
  const app = page.locator('.preview-phone');
  await app.getByLabel('Your e-mail').fill(email);
  await clickButton(app, 'Order the full version');
  const reference = await app.getByText(/^N-\d{5}-\d{5}$/).textContent();

  const response = await page.request.post(
    `${process.env.SERVER_URL}/dev/payments`,
    { data: { reference } }
  );
  const { mails } = await response.json();
  const mail = mails.find(
    ({ to, subject }) => to === email && subject.includes('licence key')
  );
  return { app, mailText: mail.text };
}

test('unlocks the app with the key that a paid order mails', async ({
  page,
}) => {
  const { app, mailText } = await buyLicence(page, 'sam@northing.test');

  await app.getByLabel('Licence key').fill(mailText);
  await clickButton(app, 'Unlock');

  await expect(app.getByText('You have the full version')).toBeVisible();
});

test('refuses the mailed key with one character changed', async ({ page }) => {
  const { app, mailText } = await buyLicence(page, 'toni@northing.test');

  await app.getByLabel('Licence key').fill(mailText.replace(/N1\../g, 'N1.A'));
  await clickButton(app, 'Unlock');

  await expect(app.getByText(/^This key is not valid/)).toBeVisible();
});
