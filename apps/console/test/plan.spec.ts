import { expect } from '@playwright/test';

import { buildObject, CAMP, test } from './support/fixtures';
import {
  clickButton,
  getMarker,
  pressKeys,
  reloadAfterWarning,
  submitField,
  typeShape,
} from './support/page-actions';

let mira;

test.beforeEach(async ({ page, group }) => {
  mira = await group.addMember();
  mira.publishObject(buildObject());
  await group.openConsole();
  await getMarker(page, 'Camp').waitFor();
});

function findObject(name) {
  return mira.listObjects().find((object) => object.name === name);
}

async function drawTriangle(page) {
  await clickButton(page, 'Area');
  await page.mouse.click(400, 200);
  await page.mouse.click(640, 200);
  await page.mouse.dblclick(400, 500);
}

test('sends a drawn area to the phones', async ({ page }) => {
  await drawTriangle(page);

  await submitField(page, 'Name', 'Sector B');

  await expect
    .poll(() => findObject('Sector B'))
    .toMatchObject({ kind: 'area', coords: { length: 3 } });
});

test('inserts a vertex by dragging the middle of an edge', async ({ page }) => {
  await drawTriangle(page);
  await page.getByLabel('Point 1 of 3').waitFor();

  await page.mouse.move(400, 350);
  await page.mouse.down();
  await page.mouse.move(360, 350, { steps: 3 });
  await page.mouse.up();

  await expect(page.getByLabel('Point 1 of 4')).toBeVisible();
});

test('keeps an unsaved area through a reload', async ({ page }) => {
  await typeShape(page, 'Area', [
    '0, 10',
    '0, 10.01',
    '0.01, 10.01',
    '0.01, 10',
  ]);

  await reloadAfterWarning(page);

  await expect(page.getByText('1.24 km² · 4.45 km around')).toBeVisible();
});

test('places a point at the map’s centre by keyboard alone', async ({
  page,
}) => {
  await pressKeys(page, ['p', 'Space', 'ControlOrMeta+s']);

  await expect
    .poll(() => findObject('Point 1')?.coords)
    .toEqual([
      { lat: expect.closeTo(CAMP.lat, 5), lon: expect.closeTo(CAMP.lon, 5) },
    ]);
});

test('restores a deleted object on the phones', async ({ page }) => {
  await getMarker(page, 'Camp').click();
  await clickButton(page, 'Delete Camp');
  await clickButton(page, 'Delete for everyone');
  await expect.poll(mira.listObjects).toEqual([]);

  await clickButton(page, 'Undo');

  await expect.poll(() => findObject('Camp')).toBeDefined();
});

test('asks before it discards typed text', async ({ page }) => {
  await getMarker(page, 'Camp').click();
  await page.getByLabel('Note').fill('Water at 14:00');

  await page.keyboard.press('Escape');
  await clickButton(page, 'Keep editing');

  await expect(page.getByLabel('Note')).toHaveValue('Water at 14:00');
});
