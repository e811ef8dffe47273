import { expect } from '@playwright/test';

import { DEMO_MAP_PATH, test } from './support/fixtures';
import { clickButton, pickFile } from './support/page-actions';

test('draws an uploaded map', async ({ page, group }) => {
  await group.openConsole();
  await clickButton(page, 'Maps');
  const tileResponse = page.waitForResponse(/\/tiles\//);

  await pickFile(page, 'Upload a map', DEMO_MAP_PATH);

  expect((await tileResponse).headers()['content-type']).toMatch(/^image\//);
});

test('gives the reason for a refused archive', async ({ page, group }) => {
  await group.openConsole();
  await clickButton(page, 'Maps');

  await pickFile(page, 'Upload a map', {
    name: 'notes.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('Meet at six'),
  });

  await expect(page.getByText('It is not a zip')).toBeVisible();
});

test('contacts no other host without a Google key', async ({
  page,
  server,
  group,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await group.uploadMap();
  const tileResponse = page.waitForResponse(/\/tiles\//);

  await group.openConsole();
  await tileResponse;

  expect([...origins]).toEqual([server.baseUrl]);
});
