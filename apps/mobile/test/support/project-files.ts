import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../..');
export const MODULES_DIRECTORY = path.join(MOBILE_DIRECTORY, '../../node_modules');

const xmlParser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });

export function resolveProjectPath(...segments) {
  return path.join(MOBILE_DIRECTORY, ...segments);
}

export function readProjectFile(filePath) {
  return fs.readFileSync(resolveProjectPath(filePath), 'utf8');
}

/** Returns the concatenated content of the files that match a glob pattern. */
export function readProjectFiles(pattern) {
  return fs.globSync(pattern, { cwd: MOBILE_DIRECTORY }).map(readProjectFile).join('\n');
}

export function readLibraryFiles(libraryName, pattern) {
  return readProjectFiles(`../../node_modules/${libraryName}/${pattern}`);
}

export function listNativeLibraryNames() {
  return Object.keys(JSON.parse(readProjectFile('package.json')).dependencies).filter((name) =>
    fs.existsSync(path.join(MODULES_DIRECTORY, name, 'android')),
  );
}

/** Throws for malformed XML. Attribute names lose their namespace prefix. */
export function readProjectXml(filePath) {
  return xmlParser.parse(readProjectFile(filePath), true);
}

export function listMissingPaths(directory, relativePaths) {
  return relativePaths.filter((relativePath) => !fs.existsSync(resolveProjectPath(directory, relativePath)));
}

/** Returns the first group of each match. */
export function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(([, capture]) => capture);
}
