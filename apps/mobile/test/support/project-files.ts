import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../..');

const xmlParser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });

export function resolveProjectPath(...segments) {
  return path.join(MOBILE_DIRECTORY, ...segments);
}

export function readProjectFile(filePath) {
  return fs.readFileSync(resolveProjectPath(filePath), 'utf8');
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
