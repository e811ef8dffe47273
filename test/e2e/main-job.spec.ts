import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { clickButton, openPreview } from './support/preview-page';

test('imports a real zip into a fresh install', async ({ page }) => {
  const { app, controlPanel } = await openPreview(page);
  await clickButton(controlPanel, 'Fresh install');
  await clickButton(app, 'Continue');
  await clickButton(app, 'Menu');
  await clickButton(app, 'Offline maps');

  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(app, 'Add a map');
  await (await fileChooser).setFiles('dev/public/demo-topo.zip');

  await expect(app.getByRole('switch', { name: 'Spearfish' })).toBeChecked();
});

test('keeps a long-pressed point after a reload', async ({ page }) => {
  const { app } = await openPreview(page);
  await app.getByRole('img', { name: 'My position' }).waitFor();
  await app.click({ position: { x: 100, y: 250 }, delay: 1500 });
  await app.getByText('Point 1 added').waitFor();

  await page.reload();

  await expect(app.getByRole('button', { name: 'Point 1' })).toBeVisible();
});

test('shows a teammate moving after a test login', async ({ page }) => {
  const { app, controlPanel } = await openPreview(page);
  await clickButton(controlPanel, 'Robin Hale');
  await app.getByRole('button', { name: 'Mira Olsen' }).dispatchEvent('click');

  const legReadout = app.getByText(/^\d{3}° T$/).locator('..');

  await expect(legReadout).not.toHaveText(await legReadout.textContent());
});
