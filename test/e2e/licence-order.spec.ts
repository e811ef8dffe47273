import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { clickButton, openPreview } from './support/preview-page';

/** Orders in the app, confirms the payment, and returns the key's mail. */
async function buyLicence(page, { serverUrl, email }) {
  const { app } = await openPreview(page, '/buy-features');
  await app.getByLabel('Your e-mail').fill(email);
  await clickButton(app, 'Order the full version');
  const reference = await app.getByText(/^N-\d{5}-\d{5}$/).textContent();

  const response = await page.request.post(`${serverUrl}/dev/payments`, {
    data: { reference },
  });
  const { mails } = await response.json();
  const mail = mails.find(
    ({ to, subject }) => to === email && subject.includes('licence key')
  );
  return { app, mailText: mail.text };
}

test('unlocks the app with the key that a paid order mails', async ({
  page,
  serverUrl,
}) => {
  const { app, mailText } = await buyLicence(page, {
    serverUrl,
    email: 'sam@northing.test',
  });

  await app.getByLabel('Licence key').fill(mailText);
  await clickButton(app, 'Unlock');

  await expect(app.getByText('You have the full version')).toBeVisible();
});

test('refuses the mailed key with one character changed', async ({
  page,
  serverUrl,
}) => {
  const { app, mailText } = await buyLicence(page, {
    serverUrl,
    email: 'toni@northing.test',
  });

  await app.getByLabel('Licence key').fill(mailText.replace(/N1\../g, 'N1.A'));
  await clickButton(app, 'Unlock');

  await expect(app.getByText(/^This key is not valid/)).toBeVisible();
});
