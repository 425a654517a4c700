import path from 'node:path';

/** Metro writes either a flat map or an index map. */
export interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

const ENTRY_SOURCE = 'apps/mobile/index.js';
const FORBIDDEN_SOURCE_PATTERNS = [/^((apps|packages)\/[^/]+\/)?(dev|test)\//, /node_modules\/react-native-web\//];

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap((section) => listSources(section.map))];
}

/** Returns the bundled files that a release must not contain, relative to `workspaceDirectory`. */
export function findForbiddenSources(sourceMap: SourceMap, workspaceDirectory: string): string[] {
  const sources = listSources(sourceMap).map((source) =>
    path.relative(workspaceDirectory, source).replaceAll(path.sep, '/'),
  );
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The source map does not list ${ENTRY_SOURCE}, so its sources cannot be checked`);
  }
  return sources.filter((source) => FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)));
}
