import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { chromium, expect } from '@playwright/test';
import getPort from 'get-port';

import { createTemporaryDatabase } from '../../dev/server/dev-database';
import { openPreview } from './preview-page';

const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

/** Runs the entry of `npm run dev` on free ports and a temporary database. */
export default async function startDevStack(config) {
  const database = await createTemporaryDatabase();
  const ports = {
    PORT: await getPort(),
    METRO_PORT: await getPort(),
    CONSOLE_PORT: await getPort(),
    GT06_PORT: await getPort(),
    H02_PORT: await getPort(),
    GPS103_PORT: await getPort(),
    TELTONIKA_PORT: await getPort(),
  };
  process.env.SERVER_URL = `http://127.0.0.1:${ports.PORT}`;
  process.env.PREVIEW_URL = `http://localhost:${ports.METRO_PORT}`;

  const devStack = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/start-dev.ts'],
    {
      env: {
        ...process.env,
        ...ports,
        DATABASE_URL: database.url,
        MAP_DIRECTORY: 'test-results/maps',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    }
  );
  const exit = once(devStack, 'exit');
  async function stopDevStack() {
    devStack.kill();
    await exit;
    await database.drop();
  }

  try {
    await waitForFirstBundle(config.projects[0].use.launchOptions);
  } catch (error) {
    await stopDevStack();
    throw error;
  }
  return stopDevStack;
}

async function waitForFirstBundle(launchOptions) {
  await expect(() => fetch(process.env.PREVIEW_URL)).toPass({
    timeout: FIRST_BUNDLE_TIMEOUT_MS,
  });
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  page.setDefaultTimeout(FIRST_BUNDLE_TIMEOUT_MS);
  await openPreview(page);
  await browser.close();
}
