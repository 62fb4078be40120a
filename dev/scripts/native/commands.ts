import { execFileSync } from 'node:child_process';

import { ROOT_DIRECTORY } from '../python';

/** Runs the React Native CLI in the repository's root. Throws when it exits with an error. */
export function runReactNativeCli(...cliArguments: string[]): void {
  execFileSync('npx', ['react-native', ...cliArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Prints a check's result, and makes the process exit with 1 when there are problems. */
export function reportProblems(checkName: string, problems: string[]): void {
  console.log(`${checkName}: ${problems.length === 0 ? 'passed' : 'failed'}`);
  for (const problem of problems) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
}
