import { existsSync } from 'node:fs';

import packageJson from '../../package.json';
import { runNodeScript } from '../bundles/runNodeScript';
import type { PhonePlatform } from './platforms';

function runAutolinking(command: string, platform: PhonePlatform): string {
  return runNodeScript('node_modules/expo/bin/autolinking', [
    command,
    '--platform',
    platform,
    '--json',
  ]);
}

function listLinkedPackages(platform: PhonePlatform): string[] {
  const reactNativeConfig: { dependencies: Record<string, unknown> } = JSON.parse(
    runAutolinking('react-native-config', platform),
  );
  const expoConfig: { modules: { packageName: string }[] } = JSON.parse(
    runAutolinking('resolve', platform),
  );
  return [
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(expoModule => expoModule.packageName),
  ];
}

function hasNativeCode(packageName: string): boolean {
  return existsSync(`node_modules/${packageName}/android`);
}

/** Throws unless the commands that Gradle and CocoaPods run find every native dependency. */
export function checkAutolinking(platform: PhonePlatform): void {
  const linkedPackages = listLinkedPackages(platform);
  const unlinkedPackages = Object.keys(packageJson.dependencies)
    .filter(hasNativeCode)
    .filter(packageName => !linkedPackages.includes(packageName));
  if (unlinkedPackages.length > 0) {
    throw new Error(`Autolinking for ${platform} omits ${unlinkedPackages.join(', ')}`);
  }
}

export function runCodegen(platform: PhonePlatform, outputDirectory: string): void {
  runNodeScript('node_modules/react-native/cli.js', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
}
