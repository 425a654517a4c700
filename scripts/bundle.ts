import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { findForbiddenSources, type SourceMap } from './bundle-sources.ts';

const WORKSPACE_DIRECTORY = path.join(import.meta.dirname, '..');
const MOBILE_DIRECTORY = path.join(WORKSPACE_DIRECTORY, 'apps/mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'build');
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolveModuleFile(filePath: string): string {
  return path.join(WORKSPACE_DIRECTORY, 'node_modules', filePath);
}

function runProgram(program: string, programArguments: string[]): void {
  execFileSync(program, programArguments, { cwd: MOBILE_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runProgram(process.execPath, [
    resolveModuleFile('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const sourceMap = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')) as SourceMap;
  const forbiddenSources = findForbiddenSources(sourceMap, WORKSPACE_DIRECTORY);
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains:\n${forbiddenSources.join('\n')}`);
  }

  const hermescPath = resolveModuleFile(
    `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc'}`,
  );
  // With a source map, as in the native release builds, the bytecode holds no debug information.
  runProgram(hermescPath, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', `${bundlePath}.hbc`, bundlePath]);
  console.log(`${platform}: ${fs.statSync(`${bundlePath}.hbc`).size.toLocaleString('en')} bytes of Hermes bytecode`);
}
