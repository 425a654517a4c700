import fs from 'node:fs';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { APPLICATION_ID } from '@fuel-fleet/domain/app-version';
import { APP_URL_PREFIX } from '@fuel-fleet/domain/auth';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS } from '../../src/ui/tokens.ts';
import {
  listCaptures,
  listMissingPaths,
  listNativeLibraryNames,
  readLibraryFiles,
  readProjectFile,
  readProjectXml,
  resolveProjectPath,
} from '../support/project-files.ts';

const CATALOG_DIRECTORY = 'ios/FuelFleet/Images.xcassets';
const FONT_FILE_NAMES = Object.values(FONT_FAMILIES).map((family) => `${family}.ttf`);
/** Every pod links UIKit, the frameworks that UIKit imports, and the generated specifications. */
const IMPLICIT_FRAMEWORK_PATTERN = /^(UIKit|Foundation|CoreText|QuartzCore|\w+Spec)$/;
const USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'];

const info = parsePlist(readProjectFile('ios/FuelFleet/Info.plist'));
const projectText = readProjectFile('ios/FuelFleet.xcodeproj/project.pbxproj');
const { objects } = parseXcodeProject(projectText);

function listObjects(type) {
  return Object.values(objects).filter((object) => object.isa === type);
}

function listPhaseFileNames(phaseType) {
  const [phase] = listObjects(phaseType);
  return phase.files.map((buildFileId) => objects[objects[buildFileId].fileRef].name);
}

function getTargetSettings(configurationName) {
  const [target] = listObjects('PBXNativeTarget');
  const configurations = objects[target.buildConfigurationList].buildConfigurations.map((id) => objects[id]);
  return configurations.find(({ name }) => name === configurationName).buildSettings;
}

describe('the Xcode project', () => {
  test('defines every object id that it or its scheme uses', () => {
    const schemeText = readProjectFile('ios/FuelFleet.xcodeproj/xcshareddata/xcschemes/FuelFleet.xcscheme');

    expect(new Set(listCaptures(projectText + schemeText, /\b([0-9A-F]{24})\b/g))).toEqual(
      new Set(Object.keys(objects)),
    );
  });

  test('refers to files that exist, apart from the settings that pod install generates', () => {
    const filePaths = listObjects('PBXFileReference')
      .filter(({ sourceTree, path }) => sourceTree === '<group>' && !path.endsWith('.xcconfig'))
      .map(({ path }) => path);

    expect(filePaths).toContain('FuelFleet/Info.plist');
    expect(listMissingPaths('ios', filePaths)).toEqual([]);
  });

  test('compiles every Swift file', () => {
    const fileNames = fs.globSync('*.swift', { cwd: resolveProjectPath('ios/FuelFleet') });

    expect(new Set(listPhaseFileNames('PBXSourcesBuildPhase'))).toEqual(new Set(fileNames));
  });

  test('copies the fonts, the translations and the privacy manifest', () => {
    expect(listPhaseFileNames('PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([...FONT_FILE_NAMES, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy']),
    );
  });

  test.each(['Debug', 'Release'])('%s has the bundle identifier and the entitlements', (configurationName) => {
    expect(getTargetSettings(configurationName)).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: APPLICATION_ID,
      CODE_SIGN_ENTITLEMENTS: 'FuelFleet/FuelFleet.entitlements',
    });
  });

  test('Release writes a source map, without which the bytecode keeps its debug information', () => {
    expect(getTargetSettings('Release').SOURCEMAP_FILE).toBe('$(SRCROOT)/build/main.jsbundle.map');
  });

  test('targets the oldest iOS that React Native supports', () => {
    const helpers = readLibraryFiles('react-native', 'scripts/cocoapods/helpers.rb');

    expect(new Set(listCaptures(projectText, /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g))).toEqual(
      new Set(listCaptures(helpers, /min_ios_version_supported\s+return '(.+)'/g)),
    );
  });

  test('only Debug starts at the development entry', () => {
    expect(getTargetSettings('Debug').ENTRY_FILE).toBe('dev/index.js');
    expect(getTargetSettings('Release').ENTRY_FILE).toBeUndefined();
  });
});

describe('Info.plist', () => {
  test('explains the camera and the photo library only', () => {
    expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual(USAGE_KEYS);
  });

  test('has a French translation of each explanation', () => {
    expect(listCaptures(readProjectFile('ios/FuelFleet/fr.lproj/InfoPlist.strings'), /^"(\w+)" = "[^"]+";$/gm)).toEqual(
      USAGE_KEYS,
    );
  });

  test('registers each font', () => {
    expect(new Set(info.UIAppFonts)).toEqual(new Set(FONT_FILE_NAMES));
  });

  test('registers the URL scheme', () => {
    expect(`${info.CFBundleURLTypes[0].CFBundleURLSchemes[0]}://`).toBe(APP_URL_PREFIX);
  });

  test('has no exception for cleartext traffic', () => {
    expect(info).not.toHaveProperty('NSAppTransportSecurity');
  });

  test('leaves the status bar to the root view controller', () => {
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });
});

test('the entitlements are push and the links of the API host', () => {
  expect(parsePlist(readProjectFile('ios/FuelFleet/FuelFleet.entitlements'))).toEqual({
    'aps-environment': 'development',
    'com.apple.developer.associated-domains': ['applinks:$(LINK_HOST)'],
  });
});

test('the privacy manifest gives a reason for reading the free disk space', () => {
  expect(parsePlist(readProjectFile('ios/FuelFleet/PrivacyInfo.xcprivacy')).NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: ['E174.1'],
  });
});

describe('the Podfile', () => {
  const podfile = readProjectFile('ios/Podfile');
  const libraries = listNativeLibraryNames().map((name) => {
    const podspec = readLibraryFiles(name, '*.podspec');
    return { name, podspec, podName: podspec.match(/s\.name\s*= ["'](.+)["']/)[1] };
  });

  /** Clang links a framework by itself when Objective-C or Swift imports it, but not when only Objective-C++ does. */
  function listUndeclaredFrameworks({ name, podspec }) {
    const importedFrameworks = listCaptures(
      readLibraryFiles(name, '{ios,apple}/**/*.mm'),
      /^#import <([A-Z]\w+)\/\1\.h>/gm,
    );
    const declarations = podspec + readLibraryFiles(name, '{ios,apple,scripts}/**/*.{h,m,swift,rb}');
    return importedFrameworks.filter(
      (framework) => !IMPLICIT_FRAMEWORK_PATTERN.test(framework) && !declarations.includes(framework),
    );
  }

  test('sets up the permissions that the app requests', () => {
    expect(podfile).toContain("setup_permissions(['Camera', 'Notifications', 'PhotoLibrary'])");
  });

  test('uses the dynamic frameworks that React Native Firebase requires', () => {
    expect(podfile).toMatch(/^use_frameworks! :linkage => :dynamic$/m);
  });

  test('keeps op-sqlite static, and each pod that does not link React Native itself', () => {
    const unlinkedLibraries = libraries.filter(({ podspec }) => !podspec.includes('install_modules_dependencies'));

    expect(listCaptures(podfile.match(/^static_pod_names = .+/m)[0], /'(.+?)'/g)).toEqual([
      'op-sqlite',
      ...unlinkedLibraries.map(({ podName }) => podName),
    ]);
  });

  test('links each system framework that a podspec omits', () => {
    const omissions = libraries.flatMap((library) =>
      listUndeclaredFrameworks(library).map((framework) => [library.podName, framework]),
    );
    const additions = [...podfile.matchAll(/name == '(.+?)'.+?-framework (\w+)/gs)].map((match) => match.slice(1));

    expect(additions).toEqual(omissions);
  });
});

test('the scene gives the app delegate the window that the photo picker reads', () => {
  expect(readProjectFile('ios/FuelFleet/SceneDelegate.swift')).toContain('as? AppDelegate)?.window = window');
});

test('Firebase is configured only when its file is in the bundle', () => {
  expect(readProjectFile('ios/FuelFleet/AppDelegate.swift')).toMatch(
    /"GoogleService-Info".+ != nil \{\s+FirebaseApp\.configure/,
  );
});

test('the directory that is excluded from backups is the private directory', () => {
  const [directoryName] = listCaptures(readProjectFile('ios/FuelFleet/AppDelegate.swift'), /PathComponent\("(\w+)"/g);

  expect(readProjectFile('src/adapters/private-directory.ts')).toContain(`}/${directoryName}\``);
});

describe('the asset catalog', () => {
  test.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])('has every image of %s', (setName) => {
    const { images } = JSON.parse(readProjectFile(`${CATALOG_DIRECTORY}/${setName}/Contents.json`));

    expect(
      listMissingPaths(
        `${CATALOG_DIRECTORY}/${setName}`,
        images.map((image) => image.filename),
      ),
    ).toEqual([]);
  });

  test('has an opaque App Store icon of 1,024 px', async () => {
    const icon = await sharp(resolveProjectPath(CATALOG_DIRECTORY, 'AppIcon.appiconset/icon.png')).metadata();

    expect(icon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  test('has the image and the colour of the launch screen', () => {
    const { image, namedColor } = readProjectXml('ios/FuelFleet/LaunchScreen.storyboard').document.resources;

    expect(listMissingPaths(CATALOG_DIRECTORY, [`${image.name}.imageset`, `${namedColor.name}.colorset`])).toEqual([]);
  });

  test('has launch backgrounds that equal the theme tokens', () => {
    const { colors } = JSON.parse(readProjectFile(`${CATALOG_DIRECTORY}/LaunchBackground.colorset/Contents.json`));
    const hexColors = colors
      .map(({ color }) => color.components)
      .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));

    expect(hexColors).toEqual([LIGHT_COLORS.background, DARK_COLORS.background]);
  });
});
