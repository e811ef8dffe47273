import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const EXPORT_TIMEOUT_MS = 20 * 60_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'northing-export-'));

beforeAll(
  () =>
    promisify(execFile)(
      'npx',
      ['expo', 'export', '--source-maps', '--output-dir', outputDirectory],
      {
        cwd: 'apps/mobile',
        env: {
          ...process.env,
          NODE_ENV: 'production',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
        },
      }
    ),
  EXPORT_TIMEOUT_MS
);
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  function readBundleFile(extension) {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const name = readdirSync(directory).find((file) =>
      file.endsWith(extension)
    );
    return readFileSync(path.join(directory, name));
  }

  function listOwnModules() {
    const { sources } = JSON.parse(readBundleFile('.hbc.map'));
    return sources.filter((source) => !source.includes('node_modules'));
  }

  it('is Hermes bytecode', () => {
    expect(readBundleFile('.hbc').toString('hex', 0, 4)).toBe('c61fbc03');
  });

  it('contains the device adapters', () => {
    expect(listOwnModules()).toContain(
      '/apps/mobile/src/create-device-adapters.ts'
    );
  });

  it('contains no development or test module', () => {
    const toolingModules = listOwnModules().filter((source) =>
      /\/(dev|test|bench)\/|\.test\./.test(source)
    );

    expect(toolingModules).toEqual([]);
  });
});
