import { expect } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';

import { buildObject, buildPosition, test } from './support/fixtures';
import { clickButton, getMarker, getRow } from './support/page-actions';

const MARKUP = '<img src=x onerror=alert(1)>';

test('shows markup in names, notes and attributions as text', async ({
  page,
  group,
}) => {
  const member = await group.addMember(`M ${MARKUP}`);
  await member.sendPositions(buildPosition());
  member.publishObject(
    buildObject({ name: `O ${MARKUP}`, note: MARKUP, symbol: 'emergency' })
  );
  const metadata = JSON.stringify({
    name: `G ${MARKUP}`,
    attribution: '<img src=x onerror=alert(1) ',
  });
  const tile = await page.screenshot({
    clip: { x: 0, y: 0, width: 256, height: 256 },
  });
  await group.uploadMap(
    zipSync({ '0/0/0.png': tile, 'metadata.json': strToU8(metadata) })
  );
  await group.openConsole();

  await getRow(page, `M ${MARKUP}`).click();
  await getMarker(page, `M ${MARKUP}`).waitFor();
  await getMarker(page, `O ${MARKUP}`).click();
  await clickButton(page, 'Maps');
  await getRow(page, `G ${MARKUP}`).waitFor();
  await clickButton(page, 'Manage');
  await page.getByLabel(`Role of M ${MARKUP}`).waitFor();

  await expect(page.locator('[onerror]')).toHaveCount(0);
});

test('permits no inline script and no other origin', async ({ request }) => {
  const response = await request.get('/');

  const sources = response
    .headers()
    ['content-security-policy'].split('; ')
    .flatMap((directive) => directive.split(' ').slice(1));

  expect(new Set(sources)).toEqual(
    new Set(["'none'", "'self'", 'data:', 'blob:'])
  );
});
