import fs from 'node:fs';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { name as appName } from '../../app.json';
import { getProjectPath, readProjectFile } from './support/readProjectFile';

const MAIN_DIRECTORY = 'android/app/src/main';

const parseXml = relativePath =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    readProjectFile(`${MAIN_DIRECTORY}/${relativePath}`),
    'text/xml',
  );

/** Returns the attributes of each `tagName` element below `parent`. */
const listElements = (parent, tagName) =>
  Array.from(parent.getElementsByTagName(tagName), element =>
    Object.fromEntries(
      Array.from(element.attributes, ({ localName, value }) => [
        localName,
        value,
      ]),
    ),
  );

const manifest = parseXml('AndroidManifest.xml');
const [application] = listElements(manifest, 'application');
const activitySource = readProjectFile(
  `${MAIN_DIRECTORY}/java/org/vereda/app/MainActivity.kt`,
);
const appGradle = readProjectFile('android/app/build.gradle');
const resourcePaths = fs.readdirSync(getProjectPath(`${MAIN_DIRECTORY}/res`), {
  recursive: true,
});

test('the manifest requests only the permissions that the app uses', () => {
  const names = listElements(manifest, 'uses-permission')
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name.replace('android.permission.', ''));

  expect(names).toEqual([
    'INTERNET',
    'RECORD_AUDIO',
    'ACCESS_FINE_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'POST_NOTIFICATIONS',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
  ]);
});

test.each(['SCHEDULE_EXACT_ALARM', 'WRITE_EXTERNAL_STORAGE'])(
  "the manifest removes a library's %s",
  name => {
    expect(listElements(manifest, 'uses-permission')).toContainEqual({
      name: `android.permission.${name}`,
      node: 'remove',
    });
  },
);

test("the manifest makes notifee's service a microphone service", () => {
  expect(listElements(manifest, 'service')).toMatchObject([
    {
      name: 'app.notifee.core.ForegroundService',
      foregroundServiceType: 'microphone',
      replace: 'android:foregroundServiceType',
    },
  ]);
});

test('the sign-in and server links open the app', () => {
  expect(listElements(manifest, 'data')).toEqual([
    { scheme: 'org.vereda.app' },
    { host: 'auth' },
    { host: 'server' },
  ]);
});

test('the manifest disables backups', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes all app data',
  tagName => {
    const rules = parseXml(
      'res/xml/data_extraction_rules.xml',
    ).getElementsByTagName(tagName)[0];

    expect(listElements(rules, 'exclude').map(({ domain }) => domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  },
);

test("cleartext follows React Native's placeholder, true only in debug builds", () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test('the window is edge-to-edge', () => {
  expect(readProjectFile('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
});

test('the window resizes for the keyboard', () => {
  expect(listElements(manifest, 'activity')[0].windowSoftInputMode).toBe(
    'adjustResize',
  );
});

test('the activity renders the component that index.js registers', () => {
  expect(activitySource).toContain(`String = "${appName}"`);
});

test("the activity installs react-native-screens' factory before restoring state", () => {
  expect(activitySource).toMatch(
    /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test('the activity hides its content from the app switcher', () => {
  expect(activitySource).toMatch(
    /setRecentsScreenshotEnabled\(false\)[^]*FLAG_SECURE/,
  );
});

test('release builds never use the debug key', () => {
  expect(appGradle.match(/signingConfig signingConfigs\.\w+/g)).toEqual([
    'signingConfig signingConfigs.release',
  ]);
});

test('the fonts are packaged as assets', () => {
  expect(appGradle).toContain('main.assets.srcDirs += "../../assets"');
});

test('the recording notification has its icon', () => {
  expect(resourcePaths).toContain('drawable/ic_notification.xml');
});

test.each(resourcePaths.filter(file => file.endsWith('.xml')))(
  'res/%s is well-formed',
  file => {
    expect(() => parseXml(`res/${file}`)).not.toThrow();
  },
);
