import { expect, test as baseTest } from '@playwright/test';

import { openPreview } from './preview-page';
import { startDevStack } from './start-dev-stack';

const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

async function waitForFirstBundle(browser, previewUrl) {
  await expect(() => fetch(previewUrl)).toPass({
    timeout: FIRST_BUNDLE_TIMEOUT_MS,
  });
  const page = await browser.newPage({ baseURL: previewUrl });
  page.setDefaultTimeout(FIRST_BUNDLE_TIMEOUT_MS);
  await openPreview(page);
  await page.close();
}

export const test = baseTest.extend({
  devStack: [
    async ({ browser }, provide) => {
      const devStack = await startDevStack();
      try {
        await waitForFirstBundle(browser, devStack.previewUrl);
        await provide(devStack);
      } finally {
        await devStack.stop();
      }
    },
    { scope: 'worker', timeout: 2 * FIRST_BUNDLE_TIMEOUT_MS },
  ],

  baseURL: ({ devStack }, provide) => provide(devStack.previewUrl),

  serverUrl: ({ devStack }, provide) => provide(devStack.serverUrl),
});

/** Reads the latest code for `email` from the development inbox. */
export async function fetchSignInCode(serverUrl, email) {
  const response = await fetch(`${serverUrl}/dev/sign-in-code/${email}`);
  return (await response.json()).code;
}
