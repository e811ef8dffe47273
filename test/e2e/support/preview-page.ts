/** Opens the browser preview at `path`, and returns locators for its two parts. */
export async function openPreview(page, path = '/') {
  // Installing the demo map and following a walk are slow without a GPU.
  await page.addInitScript(() => {
    localStorage.simulator ??= JSON.stringify({
      state: { isDemoMapPending: false, gps: 'standing' },
    });
  });
  await page.goto(path);
  const controlPanel = page.locator('.control-panel');
  await controlPanel.waitFor();
  return { app: page.locator('.preview-phone'), controlPanel };
}

export function clickButton(scope, name) {
  return scope.getByRole('button', { name }).click();
}
