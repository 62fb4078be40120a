import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** Runs `python -m moduleName` in the server's virtual environment and returns its stdout. */
export function runPythonModule(moduleName: string, ...moduleArguments: string[]): string {
  return execFileSync(PYTHON_PATH, ['-m', moduleName, ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
