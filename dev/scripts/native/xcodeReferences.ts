import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { project, type ProjectObject } from 'xcode';

import { listFiles } from './files';

type ProjectObjects = Map<string, ProjectObject>;

const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;
const PATH_SETTING_NAMES = ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS'];

/** Finds undefined object IDs, missing files, and source files that no target compiles. */
export function findXcodeProblems(iosDirectory: string): string[] {
  const projectPath = path.join(iosDirectory, 'Trachtblick.xcodeproj/project.pbxproj');
  const { rootObject, objects: sections } = project(projectPath).parseSync().hash.project;
  const objects: ProjectObjects = new Map(
    Object.values(sections)
      .flatMap(section => Object.entries(section))
      .filter((entry): entry is [string, ProjectObject] => typeof entry[1] !== 'string'),
  );
  const pathsById = new Map(
    resolvePaths(objects, objects.get(rootObject)?.mainGroup, iosDirectory),
  );

  const undefinedIds = [
    ...new Set(readFileSync(projectPath, 'utf8').match(OBJECT_ID_PATTERN)),
  ].filter(id => !objects.has(id));
  const missingPaths = [
    ...pathsById.values(),
    ...listSettingPaths(objects, iosDirectory),
    ...listAssetPaths(iosDirectory),
  ].filter(filePath => !existsSync(filePath));
  const compiledPaths = listCompiledFileIds(objects).map(id => pathsById.get(id));
  const uncompiledPaths = ['.swift', '.mm']
    .flatMap(suffix => listFiles(iosDirectory, suffix))
    .filter(filePath => !compiledPaths.includes(filePath));

  return [
    ...undefinedIds.map(id => `Object ${id} is referenced but not defined`),
    ...[...new Set(missingPaths)].map(filePath => `${filePath} is referenced but does not exist`),
    ...uncompiledPaths.map(filePath => `${filePath} is not compiled by any target`),
  ];
}

/** Returns [ID, path] of every checked-in file in the group tree below the object `id`. */
function resolvePaths(
  objects: ProjectObjects,
  id: string | undefined,
  parentDirectory: string,
): [string, string][] {
  const object = id === undefined ? undefined : objects.get(id);
  // Other source trees are build products and SDK frameworks. `pod install` creates Pods.
  if (id === undefined || object?.sourceTree !== '"<group>"' || object.path === 'Pods') {
    return [];
  }
  const objectPath = path.join(parentDirectory, removeQuotes(object.path ?? ''));
  return object.children
    ? object.children.flatMap(child => resolvePaths(objects, child.value, objectPath))
    : [[id, objectPath]];
}

function listSettingPaths(objects: ProjectObjects, iosDirectory: string): string[] {
  return [...objects.values()]
    .flatMap(object => PATH_SETTING_NAMES.flatMap(name => object.buildSettings?.[name] ?? []))
    .map(settingPath => path.join(iosDirectory, removeQuotes(settingPath)));
}

function listAssetPaths(iosDirectory: string): string[] {
  return listFiles(iosDirectory, 'Contents.json').flatMap(contentsPath => {
    const contents: { images?: { filename: string }[] } = JSON.parse(
      readFileSync(contentsPath, 'utf8'),
    );
    return (contents.images ?? []).map(image => path.join(contentsPath, '..', image.filename));
  });
}

function listCompiledFileIds(objects: ProjectObjects): string[] {
  return [...objects.values()]
    .filter(object => object.isa === 'PBXSourcesBuildPhase')
    .flatMap(phase => phase.files ?? [])
    .flatMap(buildFile => objects.get(buildFile.value)?.fileRef ?? []);
}

function removeQuotes(value: string): string {
  return value.replace(/^"|"$/g, '');
}
