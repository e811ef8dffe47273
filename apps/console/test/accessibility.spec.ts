import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { buildObject, buildPosition, test } from './support/fixtures';
import { clickButton, getMarker, getRow } from './support/page-actions';

async function listSeriousViolations(page) {
  // The default mode opens a second page, to check frames of other origins.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
}

test('axe accepts the sign-in screen', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Send code');

  expect(await listSeriousViolations(page)).toEqual([]);
});

for (const colorScheme of ['light', 'dark']) {
  test(`axe accepts the ${colorScheme} map screen with either details panel`, async ({
    page,
    group,
  }) => {
    const mira = await group.addMember();
    await mira.sendPositions(buildPosition({ ageMinutes: 7 }));
    mira.publishObject(buildObject({ name: 'Sam', symbol: 'emergency' }));
    await page.emulateMedia({ colorScheme });
    await group.openConsole();
    await getMarker(page, 'Sam').click();
    const editorViolations = await listSeriousViolations(page);
    await getRow(page, 'Mira').click();
    const memberViolations = await listSeriousViolations(page);

    expect([...editorViolations, ...memberViolations]).toEqual([]);
  });
}

for (const pageName of ['members', 'invite', 'trackers', 'account']) {
  test(`axe accepts the ${pageName} page`, async ({ page, group }) => {
    await group.openConsole(`/manage/${pageName}`);

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}

test.describe('on an upright tablet', () => {
  test.use({ viewport: { width: 768, height: 1024 }, hasTouch: true });

  test('draws a line by touch', async ({ page, group }) => {
    const mira = await group.addMember();
    await group.openConsole();

    await page.getByRole('button', { name: 'Line' }).tap();
    await page.touchscreen.tap(200, 250);
    await page.touchscreen.tap(500, 300);
    await page.getByRole('button', { name: 'Save' }).tap();

    await expect
      .poll(mira.listObjects)
      .toMatchObject([{ kind: 'line', coords: { length: 2 } }]);
  });
});
