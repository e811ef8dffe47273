import { expect } from '@playwright/test';

import { buildPosition, test } from './support/fixtures';
import { clickButton, getRow } from './support/page-actions';

test.beforeEach(async ({ group }) => {
  const mira = await group.addMember();
  await mira.sendPositions(
    buildPosition({ ageMinutes: 120, lat: 44.4, batteryPercent: 90 }),
    buildPosition({ ageMinutes: 119, lat: 44.401, batteryPercent: 89 }),
    buildPosition({ ageMinutes: 0, lat: 44.42, batteryPercent: 60 })
  );
  await group.openConsole();
});

test('shows the report of the time on the slider', async ({ page }) => {
  await page.getByRole('slider').fill(String(-110 * 60_000));

  await expect(getRow(page, 'Mira')).toContainText('Battery was at 89%');
});

test('plays from the first stored position', async ({ page }) => {
  await clickButton(page, 'Play');

  await expect(getRow(page, 'Mira')).toContainText('89%');
});

test('returns to the live positions', async ({ page }) => {
  await page.getByRole('slider').press('Home');
  await page.getByText('Nobody reported a position').waitFor();

  await clickButton(page, 'Now');

  await expect(getRow(page, 'Mira')).toContainText('60%');
});
