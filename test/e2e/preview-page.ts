/** Opens the browser preview, and returns locators for its two parts. */
export async function openPreview(page) {
  await page.goto(process.env.PREVIEW_URL);
  const controlPanel = page.locator('.control-panel');
  await controlPanel.waitFor();
  return { app: page.locator('.preview-phone'), controlPanel };
}

export function clickButton(scope, name) {
  return scope.getByRole('button', { name }).click();
}
