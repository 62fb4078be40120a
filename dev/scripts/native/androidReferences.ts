import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from './files';

// Each pattern captures a resource's type and name.
const XML_REFERENCE_PATTERN = /[">]@(\w+)\/([\w.]+)/g;
const KOTLIN_REFERENCE_PATTERN = /(?<!android\.)\bR\.(\w+)\.(\w+)/g;
const VALUE_DEFINITION_PATTERN = /<(string|color|style|dimen) name="([\w.]+)"/g;
const ID_DEFINITION_PATTERN = /"@\+(id)\/(\w+)"/g;

const APPCOMPAT_RESOURCE_PATTERN = /^\w+\/abc_/;
const MANIFEST_CLASS_PATTERN = /android:name="\.([\w.]+)"/g;

/** Finds resources and manifest classes that the source set `mainDirectory` uses but lacks. */
export function findAndroidProblems(mainDirectory: string): string[] {
  return [...findMissingResources(mainDirectory), ...findMissingClasses(mainDirectory)];
}

function findMissingResources(mainDirectory: string): string[] {
  const xmlPaths = listFiles(mainDirectory, '.xml');
  const definedResources = new Set([
    ...listFiles(path.join(mainDirectory, 'res'), '').map(getFileResourceName),
    ...matchResources(xmlPaths, VALUE_DEFINITION_PATTERN),
    ...matchResources(xmlPaths, ID_DEFINITION_PATTERN),
  ]);
  const referencedResources = new Set([
    ...matchResources(xmlPaths, XML_REFERENCE_PATTERN),
    ...matchResources(listFiles(mainDirectory, '.kt'), KOTLIN_REFERENCE_PATTERN),
  ]);
  return [...referencedResources]
    .filter(name => !definedResources.has(name) && !APPCOMPAT_RESOURCE_PATTERN.test(name))
    .map(name => `Resource @${name} is referenced but not defined`);
}

/** Maps res/mipmap-anydpi/ic_launcher.xml to mipmap/ic_launcher. */
function getFileResourceName(filePath: string): string {
  const { dir, name } = path.parse(filePath);
  return `${path.basename(dir).split('-')[0]}/${name}`;
}

function matchResources(filePaths: string[], pattern: RegExp): string[] {
  return filePaths
    .flatMap(filePath => [...readFileSync(filePath, 'utf8').matchAll(pattern)])
    .map(([, type, name]) => `${type}/${name}`);
}

function findMissingClasses(mainDirectory: string): string[] {
  const manifest = readFileSync(path.join(mainDirectory, 'AndroidManifest.xml'), 'utf8');
  const packageDirectory = path.join(mainDirectory, 'java/app/trachtblick');
  return [...manifest.matchAll(MANIFEST_CLASS_PATTERN)]
    .map(([, className = '']) => className)
    .filter(name => !existsSync(path.join(packageDirectory, `${name.replaceAll('.', '/')}.kt`)))
    .map(name => `Class .${name} is declared in the manifest but has no source file`);
}
