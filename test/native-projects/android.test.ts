import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DOMParser, type Element } from '@xmldom/xmldom';
import sharp from 'sharp';

import packageJson from '../../package.json';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/com/samesky/app`;

const rootBuildScript = readFileSync('android/build.gradle', 'utf8');
const appBuildScript = readFileSync('android/app/build.gradle', 'utf8');

function readElements(xmlPath: string, tagName: string): Element[] {
  const document = new DOMParser().parseFromString(readFileSync(xmlPath, 'utf8'), 'text/xml');
  return [...document.getElementsByTagName(tagName)];
}

function getAttributeValues(elements: Element[], attributeName: string): string[] {
  return elements.flatMap(element => element.getAttribute(attributeName) ?? []);
}

function readManifestValues(tagName: string, attributeName: string): string[] {
  return getAttributeValues(readElements(MANIFEST_PATH, tagName), attributeName);
}

function readMatches(filePath: string, pattern: RegExp): string[] {
  return readFileSync(filePath, 'utf8').match(pattern) ?? [];
}

/** Converts `mipmap-hdpi/ic_launcher.png` to `@mipmap/ic_launcher`, and a values file to its entries. */
function listResourceNames(resourcePath: string): string[] {
  const [type] = path.basename(path.dirname(resourcePath)).split('-');
  if (type !== 'values') return [`@${type}/${path.parse(resourcePath).name}`];
  return readElements(resourcePath, '*').map(
    element => `@${element.tagName}/${element.getAttribute('name')}`,
  );
}

describe('manifest', () => {
  test('requests only the permissions that the app uses', () => {
    const elements = readElements(MANIFEST_PATH, 'uses-permission').filter(
      element => element.getAttribute('tools:node') !== 'remove',
    );

    expect(getAttributeValues(elements, 'android:name').sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test("declares or removes every permission of a dependency's manifest", () => {
    const libraryElements = Object.keys(packageJson.dependencies)
      .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap(manifestPath => readElements(manifestPath, 'uses-permission'));

    expect(libraryElements).not.toHaveLength(0);
    expect(readManifestValues('uses-permission', 'android:name')).toEqual(
      expect.arrayContaining(getAttributeValues(libraryElements, 'android:name')),
    );
  });

  test('disables backups', () => {
    expect(readManifestValues('application', 'android:allowBackup')).toEqual(['false']);
  });

  test("excludes AsyncStorage's database from a device transfer", () => {
    const rules = readElements(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`, 'exclude');

    expect(getAttributeValues(rules, 'domain')).toContain('database');
  });

  test('leaves cleartext traffic to the placeholder that only debug builds enable', () => {
    expect(readManifestValues('application', 'android:usesCleartextTraffic')).toEqual([
      '${usesCleartextTraffic}',
    ]);
  });

  test('registers the custom scheme and HTTPS links', () => {
    expect(readManifestValues('data', 'android:scheme')).toEqual(['samesky', 'https']);
  });

  test.each(['/invite/', '/u/', '/chat/', '/channel/', '/post/'])('opens %s links', prefix => {
    expect(readManifestValues('data', 'android:pathPrefix')).toContain(prefix);
  });

  test.each(['application', 'activity'])('names an existing %s class', tagName => {
    const [className] = readManifestValues(tagName, 'android:name');

    expect(readdirSync(SOURCE_DIRECTORY)).toContain(`${className?.slice(1)}.kt`);
  });

  test('uses only placeholders that the build script or React Native sets', () => {
    const unsetNames = readMatches(MANIFEST_PATH, /(?<=\$\{)\w+/g).filter(
      name => !appBuildScript.includes(`manifestPlaceholders.put("${name}"`),
    );

    expect(unsetNames).toEqual(['usesCleartextTraffic']);
  });
});

describe('resources', () => {
  test('include every referenced resource', () => {
    const resourcePaths = readdirSync(RESOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .filter(relativePath => path.extname(relativePath) !== '')
      .map(relativePath => path.join(RESOURCE_DIRECTORY, relativePath));
    const references = [MANIFEST_PATH, ...resourcePaths]
      .filter(filePath => filePath.endsWith('.xml'))
      // The `abc_` drawables belong to AppCompat.
      .flatMap(xmlPath => readMatches(xmlPath, /@\w+\/(?!abc_)\w+/g));

    expect(references).toContain('@mipmap/ic_launcher_monochrome');
    expect(resourcePaths.flatMap(listResourceNames)).toEqual(expect.arrayContaining(references));
  });

  test.each([
    ['mdpi', 24],
    ['hdpi', 36],
    ['xhdpi', 48],
    ['xxhdpi', 72],
    ['xxxhdpi', 96],
  ])('include a transparent %s notification icon of %i pixels', async (density, size) => {
    const icon = sharp(`${RESOURCE_DIRECTORY}/drawable-${density}/ic_notification.png`);

    expect(await icon.metadata()).toMatchObject({ width: size, height: size, hasAlpha: true });
  });
});

describe('Gradle project', () => {
  test.each(['android/settings.gradle', 'android/build.gradle', 'android/app/build.gradle'])(
    '%s refers only to existing paths',
    scriptPath => {
      const referencedPaths = readMatches(scriptPath, /\.\.\/[^"]+/g).map(relativePath =>
        path.join(path.dirname(scriptPath), relativePath),
      );

      expect(referencedPaths).not.toHaveLength(0);
      expect(referencedPaths.filter(filePath => !existsSync(filePath))).toEqual([]);
    },
  );

  test.each(['newArchEnabled', 'hermesEnabled', 'edgeToEdgeEnabled'])('sets %s', propertyName => {
    expect(readMatches('android/gradle.properties', /^\w+(?==true$)/gm)).toContain(propertyName);
  });

  test('uses the plugin versions that React Native Firebase specifies', () => {
    const firebasePackagePath = 'node_modules/@react-native-firebase/app/package.json';
    const versions = JSON.parse(readFileSync(firebasePackagePath, 'utf8')).sdkVersions.android;

    expect(rootBuildScript).toContain(`google-services:${versions.gmsGoogleServicesGradle}`);
    expect(rootBuildScript).toContain(`crashlytics-gradle:${versions.firebaseCrashlyticsGradle}`);
  });

  test("adds Notifee's Maven repository", () => {
    expect(rootBuildScript).toContain('@notifee/react-native/android/libs');
  });

  test('adds the activity library that the photo picker needs', () => {
    expect(appBuildScript).toContain('androidx.activity:activity:1.9');
  });

  test('sets the fragment factory of react-native-screens before restoring the activity', () => {
    expect(readFileSync(`${SOURCE_DIRECTORY}/MainActivity.kt`, 'utf8')).toMatch(
      /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });
});
