/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import { mkdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { checkBundleSources } from './bundles/checkBundleSources';
import { checkAutolinking, runCodegen } from './phone/nativeModules';
import { PHONE_PLATFORMS } from './phone/platforms';
import { compileBytecode, createReleaseBundle } from './phone/releaseBundle';

const OUTPUT_DIRECTORY = 'dist/phone';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

for (const platform of PHONE_PLATFORMS) {
  const outputDirectory = path.resolve(OUTPUT_DIRECTORY, platform);
  mkdirSync(outputDirectory, { recursive: true });

  checkAutolinking(platform);
  runCodegen(platform, path.join(outputDirectory, 'codegen'));
  console.log(`${platform}: autolinking and codegen passed`);

  const { bundlePath, sourceMapPath } = createReleaseBundle(platform, outputDirectory);
  checkBundleSources(sourceMapPath, ['dev', 'test', 'web']);
  const outputPath = compileBytecode(bundlePath) ?? bundlePath;
  const megabytes = (statSync(outputPath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${path.relative('.', outputPath)} (${megabytes} MB)`);
}
