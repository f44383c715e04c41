import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { runNodeScript } from '../bundles/runNodeScript';
import type { PhonePlatform } from './platforms';

const METRO_CACHE_DIRECTORY = path.resolve('node_modules/.cache/bundle-phone');
const HERMESC_PATHS: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

interface ReleaseBundle {
  bundlePath: string;
  sourceMapPath: string;
}

/** Runs the bundle command that Gradle and Xcode run. */
export function createReleaseBundle(
  platform: PhonePlatform,
  outputDirectory: string,
): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const args = [
    'export:embed',
    '--entry-file=index.ts',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ];

  mkdirSync(METRO_CACHE_DIRECTORY, { recursive: true });
  runNodeScript('node_modules/expo/bin/cli', args, {
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    // Metro caches inlined EXPO_PUBLIC_ values in TMPDIR, and a store build must not reuse these.
    TMPDIR: METRO_CACHE_DIRECTORY,
  });
  return { bundlePath, sourceMapPath };
}

/** Returns the path of the Hermes bytecode, or null on a host that hermesc does not support. */
export function compileBytecode(bundlePath: string): string | null {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS[host];
  if (!hermescPath) {
    console.warn(`Skipping bytecode compilation: hermes-compiler has no binary for ${host}`);
    return null;
  }

  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  const args = ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath];
  execFileSync(path.resolve('node_modules/hermes-compiler/hermesc', hermescPath), args);
  return bytecodePath;
}
