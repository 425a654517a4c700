import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ESLint } from 'eslint';
import { afterAll, describe, expect, test } from 'vitest';
import {
  listNativeLibraryNames,
  MOBILE_DIRECTORY,
  MODULES_DIRECTORY,
  readProjectFile,
  readProjectFiles,
  resolveProjectPath,
} from '../support/project-files.ts';

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'fuel-fleet-toolchain-'));
afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

function runModuleScript(scriptPath, ...scriptArguments) {
  const commandArguments = [path.join(MODULES_DIRECTORY, scriptPath), ...scriptArguments];
  return execFileSync(process.execPath, commandArguments, { cwd: MOBILE_DIRECTORY, encoding: 'utf8' });
}

describe('native libraries', () => {
  const libraryNames = listNativeLibraryNames();

  test('each is autolinked on both platforms', () => {
    const { dependencies } = JSON.parse(runModuleScript('react-native/cli.js', 'config'));
    const linkedLibraries = Object.values(dependencies).filter(({ platforms }) => platforms.android && platforms.ios);

    expect(new Set(linkedLibraries.map(({ name }) => name))).toEqual(new Set(libraryNames));
  });

  test('codegen parses their specifications', () => {
    const schemaPath = path.join(temporaryDirectory, 'schema.json');
    const sourceDirectories = libraryNames.flatMap((name) => {
      const { codegenConfig } = JSON.parse(readProjectFile(`../../node_modules/${name}/package.json`));
      return codegenConfig ? path.join(MODULES_DIRECTORY, name, codegenConfig.jsSrcsDir) : [];
    });

    runModuleScript(
      '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      schemaPath,
      ...sourceDirectories,
    );

    expect(JSON.parse(fs.readFileSync(schemaPath, 'utf8')).modules).toHaveProperty('NativeOPSQLite');
  });
});

describe.each([
  ['Android', 'android/{*.gradle,app/*.gradle,app/src/**/*.{kt,xml}}'],
  ['iOS', 'ios/{Podfile,FuelFleet{,.xcodeproj}/**/*.{swift,plist,storyboard,pbxproj,xcscheme}}'],
])('the %s project', (_platform, sourcePattern) => {
  const sources = readProjectFiles(sourcePattern);

  test('starts the component that app.json names', () => {
    const [, componentName] = sources.match(/(?:ComponentName\(\): String =|withModuleName:) "(\w+)"/);

    expect(componentName).toBe(JSON.parse(readProjectFile('app.json')).name);
  });

  test('has no text of React Native’s template', () => {
    expect(sources.match(/hello ?(world|app)|powered by react/gi)).toBeNull();
  });
});

describe('the release settings check', () => {
  function checkSettings(overrides) {
    const configPath = path.join(temporaryDirectory, 'app.json');
    const settings = { version: '1.0.0', buildNumber: 1, apiUrl: 'https://app.fuelfleet.ca', ...overrides };
    fs.writeFileSync(configPath, JSON.stringify(settings));
    const scriptPath = resolveProjectPath('../../scripts/check-release-settings.ts');
    return spawnSync(process.execPath, [scriptPath, configPath], { encoding: 'utf8' });
  }

  test('accepts an HTTPS origin', () => {
    expect(checkSettings({}).status).toBe(0);
  });

  test.each(['https://app.fuelfleet.example', 'http://app.fuelfleet.ca', 'https://app.fuelfleet.ca/', ''])(
    'refuses apiUrl="%s"',
    (apiUrl) => {
      expect(checkSettings({ apiUrl })).toMatchObject({ status: 1, stderr: expect.stringContaining('error: apiUrl') });
    },
  );
});

test.each([
  ['[].toSorted();', 'no-restricted-properties'],
  ['new Intl.ListFormat();', 'no-restricted-properties'],
  ['export default (date) => date.monthShort;', 'no-restricted-properties'],
  ['crypto.randomUUID();', 'no-restricted-globals'],
  ["new Intl.NumberFormat('en', { notation: 'compact' });", 'no-restricted-syntax'],
])('lint forbids `%s`, which fails on Hermes', async (code, expectedRuleId) => {
  const eslint = new ESLint({ cwd: resolveProjectPath('../..') });

  const [{ messages }] = await eslint.lintText(code, { filePath: resolveProjectPath('src/example.js') });

  expect(messages.map(({ ruleId }) => ruleId)).toEqual([expectedRuleId]);
});
