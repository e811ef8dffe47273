import { text } from 'node:stream/consumers';

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function getRow(page, name) {
  return page.getByRole('listitem').filter({ hasText: name });
}

export function getMarker(page, name) {
  return page.locator('.maplibregl-marker button').filter({ hasText: name });
}

export async function submitField(page, label, value) {
  await page.getByLabel(label, { exact: true }).fill(value);
  await page.keyboard.press('Enter');
}

export async function pressKeys(page, keys) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Draws with `tool` by typing each of `coordinates`, and leaves it unsaved. */
export async function typeShape(page, tool, coordinates) {
  await clickButton(page, tool);
  for (const coordinate of coordinates)
    await submitField(page, 'Point to add', coordinate);
  await clickButton(page, 'Done');
}

export async function pickFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export async function readDownload(page, buttonName) {
  const download = page.waitForEvent('download');
  await clickButton(page, buttonName);
  return text(await (await download).createReadStream());
}

/** Fails if the browser does not ask before it reloads. */
export async function reloadAfterWarning(page) {
  await Promise.all([
    page.waitForEvent('dialog').then((dialog) => dialog.accept()),
    page.reload(),
  ]);
}
