/** @jest-environment node */
import { appendFileSync, cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findAndroidProblems } from '../../../dev/scripts/native/androidReferences';
import { findSwiftSyntaxProblems } from '../../../dev/scripts/native/swiftSyntax';
import { findXcodeProblems } from '../../../dev/scripts/native/xcodeReferences';

const ANDROID_SOURCES = 'android/app/src/main';

let copyDirectory: string;
const resolveInCopy = (...segments: string[]) => path.join(copyDirectory, ...segments);

beforeEach(() => {
  copyDirectory = mkdtempSync(path.join(tmpdir(), 'trachtblick-'));
  for (const directory of [ANDROID_SOURCES, 'ios', 'App/Assets/Fonts']) {
    cpSync(directory, resolveInCopy(directory), {
      recursive: true,
      filter: source => !/^ios\/(Pods|build)$/.test(source),
    });
  }
});

afterEach(() => rmSync(copyDirectory, { recursive: true }));

test.each([
  ['res/xml/home_widget_info.xml', 'Resource @xml/home_widget_info is referenced but not defined'],
  ['res/layout/home_widget.xml', 'Resource @id/widget_title is referenced but not defined'],
  [
    'java/app/trachtblick/widget/HomeWidgetProvider.kt',
    'Class .widget.HomeWidgetProvider is declared in the manifest but has no source file',
  ],
])('the Android check reports a missing %s', (filePath, expectedProblem) => {
  rmSync(resolveInCopy(ANDROID_SOURCES, filePath));

  expect(findAndroidProblems(resolveInCopy(ANDROID_SOURCES))).toContain(expectedProblem);
});

test.each([
  'ios/HomeWidget/de.lproj/Localizable.strings',
  'ios/Shared/AppGroup.entitlements',
  'ios/Shared/Brand.xcassets/Logo.imageset/Logo.svg',
  'App/Assets/Fonts/Roboto-Bold.ttf',
])('the Xcode check reports a missing %s', filePath => {
  rmSync(resolveInCopy(filePath));

  expect(findXcodeProblems(resolveInCopy('ios'))).toEqual([
    `${resolveInCopy(filePath)} is referenced but does not exist`,
  ]);
});

test('the Xcode check reports a source file outside the targets', () => {
  const filePath = resolveInCopy('ios/HomeWidget/Extra.swift');
  writeFileSync(filePath, '');

  expect(findXcodeProblems(resolveInCopy('ios'))).toEqual([
    `${filePath} is not compiled by any target`,
  ]);
});

test.each(['struct Unclosed {', 'let = 1'])('the Swift check reports `%s`', source => {
  appendFileSync(resolveInCopy('ios/Shared/SnapshotStore.swift'), source);

  expect(findSwiftSyntaxProblems(resolveInCopy('ios'))[0]).toMatch(/SnapshotStore.swift:\d+: syn/);
});
