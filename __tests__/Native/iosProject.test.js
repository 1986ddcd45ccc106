import fs from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import { name as appName } from '../../app.json';
import { LANGUAGES } from '../../src/Core/languages';
import { getProjectPath, readProjectFile } from './support/readProjectFile';

const USAGE_KEYS = [
  'NSMicrophoneUsageDescription',
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

const info = plist.parse(readProjectFile('ios/Vereda/Info.plist'));
const podfile = readProjectFile('ios/Podfile');
const sceneDelegate = readProjectFile('ios/Vereda/SceneDelegate.swift');
const project = xcode
  .project(getProjectPath('ios/Vereda.xcodeproj/project.pbxproj'))
  .parseSync();
const fontFileNames = fs
  .readdirSync(getProjectPath('assets/fonts'))
  .filter(name => name.endsWith('.ttf'));

const listBuildFiles = buildPhase =>
  buildPhase.files.map(({ comment }) => comment.replace(/ in \w+$/, ''));

const readUsageTexts = language =>
  Object.fromEntries(
    Array.from(
      readProjectFile(
        `ios/Vereda/${language}.lproj/InfoPlist.strings`,
      ).matchAll(/^"(\w+)" = "(.+)";$/gm),
      ([, key, text]) => [key, text],
    ),
  );

test('the app starts through its scene delegate, which Xcode 27 requires', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;

  expect(scene.UISceneDelegateClassName).toBe(
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
  expect(listBuildFiles(project.pbxSourcesBuildPhaseObj())).toContain(
    'SceneDelegate.swift',
  );
});

test('the scene renders the component that index.js registers', () => {
  expect(sceneDelegate).toContain(`withModuleName: "${appName}"`);
});

test("the app's links reach JavaScript on a cold and a warm start", () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
    'org.vereda.app',
  ]);
  expect(sceneDelegate).toContain('launchOptions[.url] = url');
  expect(sceneDelegate).toContain('RCTLinkingManager.application(');
});

test('audio is the only background mode', () => {
  expect(info.UIBackgroundModes).toEqual(['audio']);
});

test('Info.plist allows no cleartext', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test("the bundle declares the app's languages", () => {
  expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
});

test.each(LANGUAGES)('every permission has a usage text in %s', language => {
  expect(Object.keys(readUsageTexts(language))).toEqual(USAGE_KEYS);
});

test('Info.plist has the English usage texts', () => {
  expect(info).toMatchObject(readUsageTexts('en'));
});

test('the text fonts and the icon font are registered', () => {
  expect(info.UIAppFonts).toEqual([
    'MaterialDesignIcons.ttf',
    ...fontFileNames,
  ]);
});

test('the bundle includes the fonts, usage texts and privacy manifest', () => {
  expect(listBuildFiles(project.pbxResourcesBuildPhaseObj())).toEqual(
    expect.arrayContaining([
      ...fontFileNames,
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ]),
  );
});

test('every source and resource of the project exists', () => {
  const missingPaths = Object.values(project.pbxFileReferenceSection())
    .map(reference => reference.path?.replaceAll('"', ''))
    .filter(path => /^(Vereda|\.\.)\//.test(path))
    .filter(path => !fs.existsSync(getProjectPath(`ios/${path}`)));

  expect(missingPaths).toEqual([]);
});

test('the privacy manifest gives a reason for reading the free disk space', () => {
  const manifest = plist.parse(
    readProjectFile('ios/Vereda/PrivacyInfo.xcprivacy'),
  );

  expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['E174.1']),
  });
});

test('the Podfile compiles a handler for each requested permission', () => {
  expect(podfile).toContain(
    "setup_permissions(['Camera', 'LocationWhenInUse', 'Microphone'])",
  );
});

test("the Podfile raises each pod's deployment target", () => {
  expect(podfile).toContain(
    "settings['IPHONEOS_DEPLOYMENT_TARGET'] = min_ios_version_supported",
  );
});
