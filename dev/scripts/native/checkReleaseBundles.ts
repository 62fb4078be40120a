/** Builds both release bundles, compiles them with hermesc and searches them for development code. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from '../python';
import { reportProblems, runReactNativeCli } from './commands';
import { createTemporaryDirectory } from './files';

const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const DEVELOPMENT_MODULE_PATTERN = /^(dev|test)\//;
const LOGIN_LITERAL_PATTERN = /(?<=PASSWORD = "|email=")[^"]+/g;

function readTestLoginValues(): string[] {
  const loginsPath = path.join(SERVER_DIRECTORY, 'dev/logins.py');
  const values = readFileSync(loginsPath, 'utf8').match(LOGIN_LITERAL_PATTERN);
  if (values === null) {
    throw new Error(`${loginsPath} has no match for ${LOGIN_LITERAL_PATTERN}.`);
  }
  return values;
}

function findBundleProblems(platform: string, outputDirectory: string): string[] {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  );
  const hermescArguments = ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath];
  execFileSync(HERMESC_PATH, hermescArguments, { stdio: 'inherit' });

  const bundle = readFileSync(bundlePath, 'utf8');
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source => path.relative(ROOT_DIRECTORY, source));
  if (!modulePaths.includes('index.js')) {
    throw new Error(`The source map of ${platform} does not list index.js.`);
  }
  return [
    ...modulePaths.filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
    ...readTestLoginValues().filter(value => bundle.includes(value)),
  ].map(finding => `The bundle contains ${finding}`);
}

const temporaryDirectory = createTemporaryDirectory();
for (const platform of ['android', 'ios']) {
  reportProblems(`${platform} release bundle`, findBundleProblems(platform, temporaryDirectory));
}
