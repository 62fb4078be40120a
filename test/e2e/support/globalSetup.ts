import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from '../../../dev/scripts/python';
import { getNodeBinaryPath, VITE_CONFIG_ARGUMENTS } from '../../../dev/scripts/services';

export const PREVIEW_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/preview');

const runCommand = promisify(execFile);

/** Builds the preview and the template database that every stack starts from. */
export default async function prepareStacks(): Promise<void> {
  await Promise.all([
    runCommand(
      getNodeBinaryPath('vite'),
      ['build', ...VITE_CONFIG_ARGUMENTS, `--outDir=${PREVIEW_BUILD_DIRECTORY}`, '--emptyOutDir'],
      { cwd: ROOT_DIRECTORY },
    ),
    runCommand(PYTHON_PATH, ['-m', 'dev', 'create-template'], { cwd: SERVER_DIRECTORY }),
  ]);
}
