import { expect } from '@playwright/test';

import {
  submitField,
  typeShape,
} from '../../apps/console/test/support/page-actions';
import { fetchSignInCode, test } from './support/fixtures';
import { clickButton, openPreview } from './support/preview-page';

/** No other test signs in with it, which would replace the code. */
const PLANNER_EMAIL = 'alex@northing.test';

async function planRoute(page, { serverUrl, name }) {
  await page.goto(serverUrl);
  await submitField(page, 'E-mail', PLANNER_EMAIL);
  await page.getByLabel('Code').waitFor();
  const code = await fetchSignInCode(serverUrl, PLANNER_EMAIL);
  await submitField(page, 'Code', code);

  await typeShape(page, 'Route', ['44.43, -103.81', '44.44, -103.80']);
  await submitField(page, 'Name', name);
  await submitField(page, 'Name or coordinate', name);
  await page.getByText('Edited by Alex Kim').waitFor();
}

test('guides a phone along a route that was planned in the console', async ({
  browser,
  page,
  serverUrl,
}) => {
  const consolePage = await browser.newPage();
  await planRoute(consolePage, { serverUrl, name: 'North ridge' });
  await consolePage.close();
  const { app, controlPanel } = await openPreview(page);
  await clickButton(controlPanel, 'Kai Lund');
  await app.getByRole('button', { name: /Live/ }).waitFor();

  await clickButton(app, 'Menu');
  await clickButton(app, 'Objects');
  await clickButton(app, /^North ridge/);
  await clickButton(app, 'Save as route');
  await clickButton(app, 'Menu');
  await clickButton(app, 'Routes');
  await clickButton(app, 'Navigate North ridge');

  await expect(app.getByText('1 of 2')).toBeVisible();
});
