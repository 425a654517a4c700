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
  readProjectFile,
  readProjectXml,
  resolveProjectPath,
} from '../support/project-files.ts';

const CATALOG_DIRECTORY = 'ios/FuelFleet/Images.xcassets';
const FONT_FILE_NAMES = Object.values(FONT_FAMILIES).map((family) => `${family}.ttf`);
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

test('the Podfile sets up the permissions that the app requests', () => {
  expect(readProjectFile('ios/Podfile')).toContain("setup_permissions(['Camera', 'Notifications', 'PhotoLibrary'])");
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
