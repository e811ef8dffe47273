import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { EXPO_TIMEOUT_MS, runExpo } from './expo-project';

const MAX_BUNDLE_BYTES = 8_000_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'northing-export-'));

beforeAll(
  () =>
    runExpo('apps/mobile', [
      'export',
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]),
  EXPO_TIMEOUT_MS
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

  it('is at most 8 MB', () => {
    expect(readBundleFile('.hbc').length).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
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
