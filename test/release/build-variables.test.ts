import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { copyProjects, EXPO_TIMEOUT_MS, runExpo } from './expo-project';

vi.setConfig({ testTimeout: EXPO_TIMEOUT_MS });

let root;

beforeEach(() => {
  root = copyProjects();
});
afterEach(() => rmSync(root, { recursive: true }));

function runPrebuild(project, { platform, variables }) {
  const parameters = ['prebuild', '--no-install', '--platform', platform];
  return runExpo(path.join(root, project), parameters, variables);
}

it.each([
  ['android', 'ANDROID'],
  ['ios', 'IOS'],
])(
  'names each variable that a release for %s lacks',
  async (platform, infix) => {
    const names = [
      'DEFAULT_SERVER_URL',
      'LICENCE_PUBLIC_KEY',
      `FIREBASE_${infix}_FILE`,
      `GOOGLE_MAPS_${infix}_KEY`,
    ];

    await expect(runPrebuild('apps/mobile', { platform })).rejects.toThrow(
      names.map((name) => `  ${name} is not set\n`).join('')
    );
  }
);

it('names each malformed variable', async () => {
  const variables = {
    LICENCE_PUBLIC_KEY: '931Hhs7GFDxUNPhizoZMla',
    PRIVACY_POLICY_URL: 'northing.test/privacy',
  };

  await expect(
    runPrebuild('apps/mobile', { platform: 'android', variables })
  ).rejects.toThrow(
    '  LICENCE_PUBLIC_KEY is not an Ed25519 public key\n' +
      '  PRIVACY_POLICY_URL must be an https address\n'
  );
});

it('generates the development build without any variable', async () => {
  await runPrebuild('dev', { platform: 'all' });

  expect(existsSync(path.join(root, 'dev/ios/NorthingDev/Info.plist'))).toBe(
    true
  );
});
