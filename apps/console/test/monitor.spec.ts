import { expect } from '@playwright/test';

import { buildObject, buildPosition, CAMP, test } from './support/fixtures';
import {
  clickButton,
  getMarker,
  getRow,
  submitField,
} from './support/page-actions';

test('follows a member who moves', async ({ page, group }) => {
  const mira = await group.addMember();
  await mira.sendPositions(buildPosition({ ageMinutes: 1 }));
  await group.openConsole();
  await getMarker(page, 'Mira').click();

  await mira.sendPositions(buildPosition({ lat: 61, lon: -150 }));

  await expect(page.getByRole('region', { name: 'Mira' })).toContainText(
    '06V UN 37781 66502'
  );
});

test('draws a position older than 30 minutes only on request', async ({
  page,
  group,
}) => {
  const mira = await group.addMember();
  await mira.sendPositions(buildPosition({ ageMinutes: 48 }));
  await group.openConsole();
  await getRow(page, 'Last known position').waitFor();
  await expect(getMarker(page, 'Mira')).toBeHidden();

  await getRow(page, 'Mira').click();

  await expect(getMarker(page, 'Mira 48 min')).toBeVisible();
});

test('keeps an emergency on every page until it is resolved', async ({
  page,
  group,
}) => {
  const mira = await group.addMember();
  await group.openConsole('/manage/members');
  mira.publishObject(
    buildObject({ name: 'Mira', symbol: 'emergency', coords: [] })
  );
  await expect(page.getByRole('alert')).toHaveText('Emergency: Mira');

  await clickButton(page, 'Resolve');
  await clickButton(page, 'End the alert');

  await expect.poll(mira.listObjects).toEqual([]);
});

test('announces an emergency in a tab that was opened in the background', async ({
  page,
  group,
}) => {
  const mira = await group.addMember();
  await page.addInitScript(() => {
    // A hidden tab gets no animation frame.
    window.requestAnimationFrame = () => 0;
    OscillatorNode.prototype.start = () => (window.isAlarmPlayed = true);
    OscillatorNode.prototype.stop = () => {};
  });
  await group.setSessionCookie(group.leader);
  await page.goto('/');

  mira.publishObject(buildObject({ name: 'Mira', symbol: 'emergency' }));

  await expect
    .poll(() => page.evaluate(() => [document.title, window.isAlarmPlayed]))
    .toEqual(['Emergency: Mira · Northing', true]);
});

test('finds an object by its name without accents', async ({ page, group }) => {
  const mira = await group.addMember();
  mira.publishObject(buildObject({ name: 'Café' }));
  await group.openConsole();

  await page.getByRole('searchbox').fill('cafe');

  await expect(page.getByRole('listitem')).toHaveText([/Café/]);
});

test('shows a searched coordinate in the chosen format', async ({
  page,
  group,
}) => {
  await group.openConsole();
  await submitField(page, 'Name or coordinate', '61°N 150°W');

  await page.getByTitle('coordinate format').click();

  await expect(page.getByTitle('coordinate format')).toHaveText(
    /61\.00000.*150\.00000/
  );
});

test('labels the MGRS grid', async ({ page, group }) => {
  await group.openConsole();
  await submitField(page, 'Name or coordinate', `${CAMP.lat}, ${CAMP.lon}`);
  await clickButton(page, 'Maps');

  await page.getByRole('switch', { name: 'MGRS grid' }).check();

  await expect(page.getByText('94', { exact: true })).toBeVisible();
});
