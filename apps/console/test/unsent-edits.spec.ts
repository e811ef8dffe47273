import { expect } from '@playwright/test';

import { buildObject, test } from './support/fixtures';
import {
  clickButton,
  getRow,
  pressKeys,
  reloadAfterWarning,
} from './support/page-actions';

let mira;
let isSocketReachable;

test.beforeEach(async ({ page, group }) => {
  isSocketReachable = false;
  await page.routeWebSocket(/\/ws/, (route) =>
    isSocketReachable ? route.connectToServer() : route.close()
  );
  mira = await group.addMember();
  await group.setSessionCookie(group.leader);
  await page.goto('/');
  await page.getByText('Disconnected').waitFor();
  await pressKeys(page, ['p', 'Space', 'ControlOrMeta+s']);
  await expect.poll(() => countStoredEdits(page)).toBe(1);
});

function countStoredEdits(page) {
  return page.evaluate(async () => {
    const awaitResult = (request) =>
      new Promise((resolve) => {
        request.onsuccess = () => resolve(request.result);
      });
    const [{ name }] = await indexedDB.databases();
    const database = await awaitResult(indexedDB.open(name));
    return awaitResult(
      database.transaction('edits').objectStore('edits').count()
    );
  });
}

test('sends an unsent edit after a reload', async ({ page }) => {
  await reloadAfterWarning(page);
  await page.getByText('1 change is waiting to send').waitFor();

  isSocketReachable = true;

  await expect.poll(mira.listObjects).toMatchObject([{ name: 'Point 1' }]);
});

test('does not show an unsent edit to the next user', async ({
  page,
  group,
}) => {
  mira.publishObject(buildObject());
  await page.goto('about:blank');
  isSocketReachable = true;

  await group.openConsole('/', mira);
  await clickButton(page, 'Objects');
  await getRow(page, 'Camp').waitFor();

  await expect(page.getByRole('listitem')).toHaveText([/Camp/]);
});

test('erases an unsent edit at a confirmed sign-out', async ({ page }) => {
  await clickButton(page, 'Manage');
  await page.getByRole('link', { name: 'My account' }).click();

  await clickButton(page, 'Sign out');
  await clickButton(page, 'Discard and sign out');
  await page.waitForURL('/');
  await page.getByLabel('E-mail').waitFor();

  expect(await countStoredEdits(page)).toBe(0);
});
