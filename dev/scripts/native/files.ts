import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Created by CocoaPods and Xcode on a developer's machine.
const BUILD_OUTPUT_PATTERN = /\bios\/(Pods|build)\//;

/** Returns the paths of the source files below `directory` whose name ends with `suffix`. */
export function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(filePath => path.join(directory, filePath))
    .filter(filePath => filePath.endsWith(suffix) && !BUILD_OUTPUT_PATTERN.test(filePath));
}

/** Creates a directory that is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'trachtblick-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
