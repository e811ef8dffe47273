import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const EXPO_TIMEOUT_MS = 20 * 60_000;

const COPIED_PATHS = [
  'apps/mobile/app.config.ts',
  'apps/mobile/assets',
  'apps/mobile/config',
  'apps/mobile/package.json',
  'dev/app.config.ts',
  'dev/package.json',
];

/** Runs the Expo CLI offline, with no build variable except `variables`. */
export function runExpo(directory, parameters, variables = {}) {
  const cliPath = path.resolve('node_modules/expo/bin/cli');
  return promisify(execFile)(process.execPath, [cliPath, ...parameters], {
    cwd: directory,
    env: {
      HOME: process.env.HOME,
      PATH: process.env.PATH,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...variables,
    },
  });
}

/** Copies what a prebuild reads, because it writes into its project. */
export function copyProjects() {
  const root = mkdtempSync(path.join(tmpdir(), 'northing-prebuild-'));
  for (const relativePath of COPIED_PATHS) {
    cpSync(relativePath, path.join(root, relativePath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(root, 'node_modules'));
  return root;
}
