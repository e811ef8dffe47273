import { expect, test } from '@playwright/test';

import {
  submitField,
  typeShape,
} from '../../apps/console/test/support/page-actions';
import { clickButton, openPreview } from './preview-page';

/** No other test signs in with it, which would replace the code. */
const PLANNER_EMAIL = 'alex@northing.test';

async function planRoute(page, name) {
  const serverUrl = process.env.SERVER_URL;
  await page.goto(serverUrl);
  await submitField(page, 'E-mail', PLANNER_EMAIL);
  await page.getByLabel('Code').waitFor();
  const response = await fetch(
    `${serverUrl}/dev/sign-in-code/${PLANNER_EMAIL}`
  );
  await submitField(page, 'Code', (await response.json()).code);

  await typeShape(page, 'Route', ['44.43, -103.81', '44.44, -103.80']);
  await submitField(page, 'Name', name);
  await submitField(page, 'Name or coordinate', name);
  await page.getByText('Edited by Alex Kim').waitFor();
}

test('guides a phone along a route that was planned in the console', async ({
  browser,
  page,
}) => {
  const consolePage = await browser.newPage({
    reducedMotion: 'reduce',
    contrast: 'more',
  });
  await planRoute(consolePage, 'North ridge');
  await consolePage.close();
  const { app, controlPanel } = await openPreview(page);
  await clickButton(controlPanel, 'standing');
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
