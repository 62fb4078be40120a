/** The checks of android/ and ios/ that need neither the Android SDK nor Xcode. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../python';
import { findAndroidProblems } from './androidReferences';
import { reportProblems, runReactNativeCli } from './commands';
import { createTemporaryDirectory, listFiles } from './files';
import { findSwiftSyntaxProblems } from './swiftSyntax';
import { findXcodeProblems } from './xcodeReferences';

const ANDROID_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app/src/main');
const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios');

/** `specFileName` is the generated file that the platform's widget module imports. */
function findCodegenProblems(platform: 'android' | 'ios', specFileName: string): string[] {
  const outputDirectory = createTemporaryDirectory();
  runReactNativeCli('codegen', '--platform', platform, '--outputPath', outputDirectory);
  return listFiles(outputDirectory, specFileName).length > 0
    ? []
    : [`Codegen did not generate ${specFileName}`];
}

function findKtlintProblems(): string[] {
  const result = spawnSync('ktlint', ['--relative'], { cwd: ANDROID_DIRECTORY, encoding: 'utf8' });
  if (result.error) {
    return [`Cannot run ktlint, which must be on PATH: ${result.error.message}`];
  }
  return result.status === 0 ? [] : [result.stdout + result.stderr];
}

reportProblems('Android codegen', findCodegenProblems('android', 'NativeHomeWidgetSpec.java'));
reportProblems('Android references', findAndroidProblems(ANDROID_DIRECTORY));
reportProblems('ktlint', findKtlintProblems());
reportProblems('iOS codegen', findCodegenProblems('ios', 'TrachtblickSpecs.h'));
reportProblems('Xcode references', findXcodeProblems(IOS_DIRECTORY));
reportProblems('Swift syntax', findSwiftSyntaxProblems(IOS_DIRECTORY));
