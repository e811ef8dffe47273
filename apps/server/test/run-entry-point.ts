import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

/** Runs `src/<name>.ts` as its own process, with only `environment` set. */
export function runEntryPoint(name, { args = [], environment }) {
  const script = fileURLToPath(new URL(`../src/${name}.ts`, import.meta.url));
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', script, ...args],
      { env: environment },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr })
    );
  });
}
