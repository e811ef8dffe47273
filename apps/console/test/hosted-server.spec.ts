import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { clickButton } from './support/page-actions';

test.use({
  serverEnvironment: {
    GOOGLE_MAP_TILES_API_KEY: 'test-key',
    SUBSCRIPTION_PRICE: '20 EUR',
    PAYMENT_INSTRUCTIONS: 'Pay to account 1234.',
  },
});

/** Stands in for the Map Tiles API, with the bodies that Google documents. */
const GOOGLE_RESPONSES = {
  '/v1/createSession': {
    session: 'session-1',
    expiry: '4102444800',
    tileWidth: 256,
    tileHeight: 256,
    imageFormat: 'png',
  },
  '/tile/v1/viewport': { copyright: 'Map data ©2027', maxZoomRects: [] },
};

test.beforeEach(async ({ context }) => {
  await context.route('https://tile.googleapis.com/**', (route) => {
    const json = GOOGLE_RESPONSES[new URL(route.request().url()).pathname];
    return route.fulfill(json ? { json } : { status: 204 });
  });
});

test('requests Google’s tiles with a session token', async ({
  page,
  group,
}) => {
  const tileRequest = page.waitForRequest(/2dtiles/);

  await group.openConsole();

  expect((await tileRequest).url()).toMatch(
    /\/v1\/2dtiles\/\d+\/\d+\/\d+\?session=session-1&key=test-key$/
  );
});

test('shows Google’s attribution for the viewport', async ({ page, group }) => {
  await group.openConsole();

  await expect(page.getByText('Google Maps Map data ©2027')).toBeVisible();
});

test('says so when Google refuses the key', async ({ page, group }) => {
  await page.route(/createSession/, (route) => route.fulfill({ status: 403 }));
  await group.openConsole();

  await clickButton(page, 'Maps');

  await expect(page.getByRole('alert')).toContainText('did not load');
});

test('orders a subscription', async ({ page, group }) => {
  await group.openConsole('/manage/subscription');

  await clickButton(page, 'Place order');

  await expect(page.getByText('Pay to account 1234.')).toBeVisible();
});
