import fs from 'node:fs';
import { APPLICATION_ID } from '@fuel-fleet/domain/app-version';
import { APP_URL_PREFIX } from '@fuel-fleet/domain/auth';
import { pushTypeSchema } from '@fuel-fleet/domain/push';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS } from '../../src/ui/tokens.ts';
import {
  listCaptures,
  listMissingPaths,
  listNativeLibraryNames,
  readLibraryFiles,
  readProjectFile,
  readProjectFiles,
  readProjectXml,
  resolveProjectPath,
} from '../support/project-files.ts';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/ca/fuelfleet/app';

const { manifest } = readProjectXml('android/app/src/main/AndroidManifest.xml');
const buildScript = readProjectFile('android/app/build.gradle');

function readResourceValues(filePath, tagName) {
  const elements = readProjectXml(`${RESOURCE_DIRECTORY}/${filePath}`).resources[tagName];
  return Object.fromEntries(elements.map((element) => [element.name, element['#text']]));
}

describe('the manifest', () => {
  const [, schemeFilter, verifiedFilter] = manifest.application.activity['intent-filter'];

  test('asks only for the network, the camera, notifications and, up to Android 10, storage', () => {
    const permissions = manifest['uses-permission'].filter(({ node }) => node !== 'remove');

    expect(permissions.map(({ name, maxSdkVersion }) => [name, maxSdkVersion])).toEqual([
      ['android.permission.INTERNET', undefined],
      ['android.permission.CAMERA', undefined],
      ['android.permission.POST_NOTIFICATIONS', undefined],
      ['android.permission.READ_EXTERNAL_STORAGE', '29'],
      ['android.permission.WRITE_EXTERNAL_STORAGE', '29'],
    ]);
  });

  test('inherits from the libraries’ manifests only permissions that need no prompt', () => {
    const libraryManifests = listNativeLibraryNames().map((name) =>
      readLibraryFiles(name, 'android/src/main/AndroidManifest.xml'),
    );
    const libraryPermissions = new Set(
      listCaptures(libraryManifests.join(), /<uses-permission\s+android:name="(.+?)"/g),
    );
    const declaredPermissions = new Set(manifest['uses-permission'].map(({ name }) => name));

    expect(libraryPermissions.difference(declaredPermissions)).toEqual(
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.VIBRATE',
        'android.permission.WAKE_LOCK',
      ]),
    );
  });

  test('registers the URL scheme', () => {
    expect(`${schemeFilter.data.scheme}://`).toBe(APP_URL_PREFIX);
  });

  test('verifies sign-in and invite links only', () => {
    expect(verifiedFilter).toMatchObject({
      autoVerify: 'true',
      data: [{ scheme: 'https' }, { host: '${linkHost}' }, { path: '/auth/link' }, { pathPrefix: '/invite/' }],
    });
  });

  test('leaves cleartext traffic to the build type', () => {
    expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  });

  test('turns backups off', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', (section) => {
  const rules = readProjectXml(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`)['data-extraction-rules'];

  expect(rules[section].exclude.map(({ domain }) => domain)).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
  ]);
});

describe('Gradle', () => {
  test.each([
    ['android', 'settings.gradle'],
    ['android/app', 'build.gradle'],
  ])('the relative paths in %s/%s exist', (directory, fileName) => {
    const relativePaths = listCaptures(readProjectFile(`${directory}/${fileName}`), /"(\.\.\/[^"]+)"/g);

    expect(relativePaths).not.toHaveLength(0);
    expect(listMissingPaths(directory, relativePaths)).toEqual([]);
  });

  test('uses the application id that the server publishes', () => {
    expect(listCaptures(buildScript, /applicationId "(.+)"/g)).toEqual([APPLICATION_ID]);
  });

  test('signs only debug builds with the debug key', () => {
    expect(listCaptures(buildScript, /(\w+) \{\s+signingConfig signingConfigs\.debug/g)).toEqual(['debug']);
  });

  test('uses the Google services plugin version that React Native Firebase names', () => {
    const { sdkVersions } = JSON.parse(readProjectFile('../../node_modules/@react-native-firebase/app/package.json'));

    expect(readProjectFile('android/build.gradle')).toContain(
      `google-services:${sdkVersions.android.gmsGoogleServicesGradle}"`,
    );
  });

  test('applies the Google services plugin only when its file exists', () => {
    expect(buildScript).toMatch(/"google-services\.json"\)\.exists\(\)\) \{\s+apply plugin: "com\.google\.gms/);
  });

  test.each(['buildTools', 'compileSdk', 'kotlin', 'minSdk', 'ndk', 'targetSdk'])(
    'uses React Native’s %s version',
    (name) => {
      const pattern = new RegExp(`^ *${name}(?:Version)? = "?([\\d.]+)`, 'm');
      const [, expectedVersion] = readLibraryFiles('react-native', 'gradle/libs.versions.toml').match(pattern);

      expect(readProjectFile('android/build.gradle').match(pattern)[1]).toBe(expectedVersion);
    },
  );

  test('packages a file for each font family', () => {
    const [assetDirectory] = listCaptures(buildScript, /assets\.srcDirs \+= file\("(.+)"\)/g);
    const fontPaths = Object.values(FONT_FAMILIES).map((family) => `${assetDirectory}/fonts/${family}.ttf`);

    expect(listMissingPaths('android/app', fontPaths)).toEqual([]);
  });
});

test('every resource that an XML file names is defined', () => {
  const xml = readProjectFiles('android/app/src/main/**/*.xml');
  const filePaths = fs.globSync('*/*', { cwd: resolveProjectPath(RESOURCE_DIRECTORY) });
  const definedNames = new Set([
    ...listCaptures(xml, /<(?:color|string|style) name="(\w+)"/g),
    ...listCaptures(filePaths.join(), /(\w+)\.(?:png|xml)/g),
  ]);

  // AppCompat defines the names that start with abc_.
  const usedNames = new Set(listCaptures(xml, /@\w+\/(?!abc_)(\w+)/g));

  expect(usedNames).toContain('ic_notification');
  expect(usedNames.difference(definedNames)).toEqual(new Set());
});

test('each push type has a notification channel', () => {
  const channelIds = listCaptures(readProjectFile(`${KOTLIN_DIRECTORY}/NotificationChannels.kt`), /Channel\("(\w+)"/g);

  expect(new Set(channelIds)).toEqual(new Set(pushTypeSchema.options));
});

test.each(['values', 'values-fr'])('%s names each notification channel', (directory) => {
  const strings = readResourceValues(`${directory}/strings.xml`, 'string');

  expect(pushTypeSchema.options.filter((type) => !strings[`channel_${type}`])).toEqual([]);
});

test.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])('the colours in %s equal the theme tokens', (directory, colors) => {
  expect(readResourceValues(`${directory}/colors.xml`, 'color')).toMatchObject({
    app_background: colors.background,
    app_primary: colors.primary,
  });
});

test.each([
  ['mipmap', 'ic_launcher', [48, 72, 96, 144, 192]],
  ['mipmap', 'ic_launcher_foreground', [108, 162, 216, 324, 432]],
  ['drawable', 'ic_notification', [24, 36, 48, 72, 96]],
  ['drawable', 'launch_logo', [96, 144, 192, 288, 384]],
])('%s/%s has an image for each density', async (type, name, expectedWidths) => {
  const images = await Promise.all(
    ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'].map((density) =>
      sharp(resolveProjectPath(RESOURCE_DIRECTORY, `${type}-${density}/${name}.png`)).metadata(),
    ),
  );

  expect(images.map((image) => image.width)).toEqual(expectedWidths);
});

test('the activity sets the fragment factory of react-native-screens before Android restores fragments', () => {
  expect(readProjectFile(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toMatch(
    /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test('a debug build starts at the development entry', () => {
  expect(readProjectFile(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain('jsMainModulePath = "dev/index"');
});
