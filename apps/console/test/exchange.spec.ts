import { expect } from '@playwright/test';

import { buildObject, buildPosition, test } from './support/fixtures';
import { clickButton, getMarker, readDownload } from './support/page-actions';

let mira;

test.beforeEach(async ({ page, group }) => {
  mira = await group.addMember();
  mira.publishObject(buildObject());
  await group.openConsole();
  await getMarker(page, 'Camp').waitFor();
});

function dropFile(page, file) {
  return page.evaluate(({ name, text }) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([text], name));
    document.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, file);
}

function pasteLines(page, lines) {
  return page.evaluate((text) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text', text);
    document.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, lines.join('\r\n'));
}

test('imports a dropped GPX file', async ({ page }) => {
  await dropFile(page, {
    name: 'huts.gpx',
    text: '<gpx version="1.1"><wpt lat="44.43" lon="-103.81"><name>Hut</name><desc>Locked</desc></wpt></gpx>',
  });

  await clickButton(page, 'Add 1 object');

  await expect
    .poll(() => mira.listObjects()[1])
    .toMatchObject({
      name: 'Hut',
      note: 'Locked',
      coords: [{ lat: 44.43, lon: -103.81 }],
    });
});

test('previews the new, duplicate and bad lines of pasted text', async ({
  page,
}) => {
  await pasteLines(page, [
    'T1|point|Hut|flag|44.43000,-103.81000',
    'T1|point|Camp|camp|44.42000,-103.82000',
    'T1|point|Bad|flag|north',
  ]);

  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
    /Hut/,
    /1 duplicate/,
    /Line 3/,
  ]);
});

test('relays a texted position and shows it at any age', async ({ page }) => {
  const { at } = buildPosition({ ageMinutes: 40 });
  await pasteLines(page, [`T1|position|M|${at}|61.00000,-150.00000`]);
  await page.getByLabel('relay it as').selectOption('Mira');

  await clickButton(page, 'Relay to group');
  await clickButton(page.getByLabel('Move Mira here?'), 'Relay to group');

  await expect(page.getByRole('region', { name: 'Mira' })).toContainText(
    /40 min ago.*06V UN 37781 66502.*By SMS/
  );
});

test('exports the objects', async ({ page }) => {
  await clickButton(page, 'Objects');
  await clickButton(page, 'Export');
  await page.getByLabel('File format').selectOption('GeoJSON');

  const { features } = JSON.parse(
    await readDownload(page, 'Download 1 object')
  );

  expect(features).toMatchObject([
    { geometry: { coordinates: [-103.82, 44.42] } },
  ]);
});
