import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SOURCE_ARGUMENTS = [
  '--import',
  'tsx',
  fileURLToPath(new URL('../src/main.ts', import.meta.url)),
];

export interface ServerProcess {
  readonly child: ChildProcess;
  readonly baseUrl: string;
  readonly logLines: readonly string[];
  /** Resolves when the process has exited. */
  readonly stop: (signal: 'SIGTERM' | 'SIGKILL') => Promise<void>;
}

/** Runs the server as its own process, on a free port unless `PORT` is set. */
export async function startServerProcess(
  environment: Readonly<Record<string, string>>,
  nodeArguments: readonly string[] = SOURCE_ARGUMENTS
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: {
      PORT: '0',
      ...environment,
      NODE_ENV: 'production',
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');
  const logLines: string[] = [];

  const baseUrl = await new Promise<string>((resolve, reject) => {
    void exit.then(() => reject(new Error('server exited before listening')));
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const url = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (url) resolve(url);
    });
  });
  return {
    child,
    baseUrl,
    logLines,
    stop: async (signal) => {
      child.kill(signal);
      await exit;
    },
  };
}
