import { execFileSync } from 'node:child_process';

export default function buildConsole() {
  execFileSync('npm', ['run', 'build'], {
    cwd: new URL('../..', import.meta.url),
  });
}
