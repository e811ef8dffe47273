import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';

/** Starts Metro for the browser preview and for a development build. */
export function startMetro({
  port,
  serverUrl,
}: {
  port: string;
  serverUrl: string;
}): ChildProcess {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [expoCli, 'start', '--dev-client', '--localhost', '--port', port],
    {
      cwd: new URL('..', import.meta.url),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        // These keep Expo from contacting any host beyond loopback.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...process.env,
        DEFAULT_SERVER_URL: serverUrl,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
      },
    }
  );
}
