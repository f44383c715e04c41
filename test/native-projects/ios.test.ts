import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { accessSync, constants, existsSync, readdirSync, readFileSync } from 'node:fs';

import plist, { type PlistObject } from 'plist';
import sharp from 'sharp';
import { project as openXcodeProject } from 'xcode';

const ASSET_DIRECTORY = 'ios/Samesky/Images.xcassets';
const PROJECT_PATH = 'ios/Samesky.xcodeproj/project.pbxproj';

const { objects } = openXcodeProject(PROJECT_PATH).parseSync().hash.project;
const infoPlist = readPlist('Info.plist');

function readPlist(fileName: string): PlistObject {
  return plist.parse(readFileSync(`ios/Samesky/${fileName}`, 'utf8')) as PlistObject;
}

/** The parser stores each object's comment as a string beside the object. */
function listObjects<T extends object>(section: Record<string, T | string>): T[] {
  return Object.values(section).filter((value): value is T => typeof value !== 'string');
}

function listResourceNames(): string[] {
  return listObjects(objects.PBXResourcesBuildPhase)
    .flatMap(phase => phase.files)
    .map(file => file.comment.replace(' in Resources', ''));
}

describe('Xcode project', () => {
  test('defines every object that it refers to', () => {
    const referencedIds = readFileSync(PROJECT_PATH, 'utf8').match(/\b[0-9A-F]{24}\b/g);
    const definedIds = Object.values(objects)
      .flatMap(Object.keys)
      .filter(key => !key.endsWith('_comment'));

    expect(new Set(referencedIds)).toEqual(new Set(definedIds));
  });

  test('refers only to existing files, apart from build products', () => {
    const missingPaths = listObjects(objects.PBXFileReference)
      .map(reference => reference.path.replaceAll('"', ''))
      .filter(filePath => !existsSync(`ios/${filePath}`));

    expect(missingPaths).toEqual([
      'Samesky.app',
      'Target Support Files/Pods-Samesky/Pods-Samesky.debug.xcconfig',
      'Target Support Files/Pods-Samesky/Pods-Samesky.release.xcconfig',
    ]);
  });

  test.each([PROJECT_PATH, 'react-native.config.js'])(
    '%s runs only executable scripts',
    filePath => {
      const scriptPaths = readFileSync(filePath, 'utf8').match(/scripts\/[\w-]+\.sh/g) ?? [];

      expect(scriptPaths).not.toHaveLength(0);
      for (const scriptPath of scriptPaths) {
        expect(() => accessSync(`ios/${scriptPath}`, constants.X_OK)).not.toThrow();
      }
    },
  );

  test('uses the application id in both configurations', () => {
    const bundleIds = listObjects(objects.XCBuildConfiguration).flatMap(
      ({ buildSettings }) => buildSettings.PRODUCT_BUNDLE_IDENTIFIER ?? [],
    );

    expect(bundleIds).toEqual(['com.samesky.app', 'com.samesky.app']);
  });

  test.each(['Images.xcassets', 'LaunchScreen.storyboard', 'PrivacyInfo.xcprivacy'])(
    'bundles %s',
    fileName => {
      expect(listResourceNames()).toContain(fileName);
    },
  );

  test.each(readdirSync('assets/fonts').filter(fileName => fileName.endsWith('.ttf')))(
    'bundles and registers %s',
    fileName => {
      expect(listResourceNames()).toContain(fileName);
      expect(infoPlist.UIAppFonts).toContain(fileName);
    },
  );
});

describe('asset catalog', () => {
  test.each(['AppIcon.appiconset', 'LaunchMark.imageset'])('%s lists exactly its images', name => {
    const directory = `${ASSET_DIRECTORY}/${name}`;
    const { images }: { images: { filename: string }[] } = JSON.parse(
      readFileSync(`${directory}/Contents.json`, 'utf8'),
    );

    expect(images.map(image => image.filename)).toEqual(
      readdirSync(directory).filter(fileName => fileName.endsWith('.png')),
    );
  });

  test('has an app icon of 1,024 pixels without an alpha channel', async () => {
    const icon = sharp(`${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);

    expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});

describe('property lists', () => {
  test('explain exactly the permissions that the app uses', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('photo'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('approximate location'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('photo'),
    });
  });

  test('request approximate location', () => {
    expect(infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
  });

  test('register the icon font', () => {
    const [fileName] = readdirSync('node_modules/@react-native-vector-icons/material-icons/fonts');

    expect(infoPlist.UIAppFonts).toContain(fileName);
  });

  test('register the custom scheme', () => {
    expect(infoPlist.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['samesky'] }]);
  });

  test('associate the app with the link host', () => {
    expect(readPlist('Samesky.entitlements')).toEqual({
      'com.apple.developer.associated-domains': ['applinks:$(SAMESKY_LINK_HOST)'],
    });
  });

  test('permit the task that expo-background-task schedules', () => {
    const pluginPath = 'node_modules/expo-background-task/plugin/src/withBackgroundTask.ts';
    const identifier = /'(com\.expo\.[\w.]+)'/.exec(readFileSync(pluginPath, 'utf8'))?.[1];

    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([identifier]);
    expect(infoPlist.UIBackgroundModes).toContain('processing');
  });

  test("name Expo's scene delegate", () => {
    const sourcePath = 'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift';
    const className = /@objc\((\w+)\)/.exec(readFileSync(sourcePath, 'utf8'))?.[1];

    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: className }],
      },
    });
  });

  test('exclude the session token from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('declare no tracking', () => {
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
  });
});

describe('Podfile', () => {
  const podfile = readFileSync('ios/Podfile', 'utf8');

  test('requires only existing scripts', () => {
    const scriptPaths = podfile.match(/(?<=require_relative ')[^']+/g) ?? [];

    expect(scriptPaths).not.toHaveLength(0);
    expect(scriptPaths.filter(scriptPath => !existsSync(`ios/${scriptPath}.rb`))).toEqual([]);
  });

  test('targets the iOS version that Expo requires', () => {
    const podspec = readFileSync('node_modules/expo/Expo.podspec', 'utf8');

    expect(podfile).toContain(`platform :ios, ${/:ios => ('[\d.]+')/.exec(podspec)?.[1]}`);
  });

  test('links Firebase as static frameworks from CocoaPods', () => {
    const properties = JSON.parse(readFileSync('ios/Podfile.properties.json', 'utf8'));

    expect(properties['ios.useFrameworks']).toBe('static');
    expect(podfile).toContain('$RNFirebaseDisableSPM = true');
  });

  test('compiles the permission handlers that the adapters call', () => {
    expect(podfile).toContain("setup_permissions(['LocationWhenInUse', 'Notifications'])");
  });
});

describe('release environment check', () => {
  function runCheck(overrides: Record<string, string>): SpawnSyncReturns<string> {
    const env = {
      ...process.env,
      CONFIGURATION: 'Release',
      DEVELOPMENT_TEAM: 'ABCDE12345',
      EXPO_PUBLIC_SERVER_URL: 'https://samesky.example',
      PLATFORM_NAME: 'iphoneos',
      ...overrides,
    };
    return spawnSync('ios/scripts/check-release-environment.sh', { encoding: 'utf8', env });
  }

  test('accepts a complete environment', () => {
    expect(runCheck({}).status).toBe(0);
  });

  test('accepts a debug build without a server URL', () => {
    expect(runCheck({ CONFIGURATION: 'Debug', EXPO_PUBLIC_SERVER_URL: '' }).status).toBe(0);
  });

  test.each(['', 'http://samesky.example', 'https://samesky.example/api'])(
    'rejects the server URL "%s"',
    serverUrl => {
      expect(runCheck({ EXPO_PUBLIC_SERVER_URL: serverUrl })).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('EXPO_PUBLIC_SERVER_URL'),
      });
    },
  );

  test('rejects a device build without a signing team', () => {
    expect(runCheck({ DEVELOPMENT_TEAM: '' })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('APPLE_TEAM_ID'),
    });
  });
});
