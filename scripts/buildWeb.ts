/** Exports the web version, checks its contents and size, and compresses it for the backend. */
import { readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { sumBy } from 'es-toolkit';

import { checkBundleSources } from './bundles/checkBundleSources';
import { runNodeScript } from './bundles/runNodeScript';

const OUTPUT_DIRECTORY = 'dist/web';
/** A build replaces the previous one only once it has passed its checks. */
const STAGING_DIRECTORY = 'dist/web-staging';
const MAX_INITIAL_SCRIPT_KILOBYTES = 900;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

function listOutputFiles(namePattern: RegExp): string[] {
  return readdirSync(STAGING_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(name => namePattern.test(name))
    .map(name => path.join(STAGING_DIRECTORY, name));
}

function exportBundle(): void {
  rmSync(STAGING_DIRECTORY, { recursive: true, force: true });
  runNodeScript(
    'node_modules/expo/bin/cli',
    [
      'export',
      '--platform=web',
      `--output-dir=${STAGING_DIRECTORY}`,
      '--source-maps',
      '--max-workers=2',
    ],
    { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  );
}

/** The source maps exist only for this check. */
function checkAndRemoveSourceMaps(): void {
  for (const scriptPath of listOutputFiles(/\.js$/)) {
    checkBundleSources(`${scriptPath}.map`, ['dev', 'test']);
    const script = readFileSync(scriptPath, 'utf8');
    writeFileSync(scriptPath, script.replace(/^\/\/# sourceMappingURL=.*$/m, ''));
  }
  for (const sourceMapPath of listOutputFiles(/\.map$/)) rmSync(sourceMapPath);
}

function compressTextFiles(): void {
  for (const filePath of listOutputFiles(/\.(js|css)$/)) {
    const content = readFileSync(filePath);
    writeFileSync(`${filePath}.gz`, gzipSync(content, { level: constants.Z_BEST_COMPRESSION }));
    writeFileSync(`${filePath}.br`, brotliCompressSync(content, BROTLI_OPTIONS));
  }
}

function checkInitialScriptSize(): void {
  const page = readFileSync(path.join(STAGING_DIRECTORY, 'index.html'), 'utf8');
  const scriptPaths = listOutputFiles(/\.js$/).filter(file => page.includes(path.basename(file)));
  const kilobytes = Math.ceil(sumBy(scriptPaths, file => statSync(`${file}.gz`).size) / 1000);
  const summary = `Initial JavaScript is ${kilobytes} kB gzipped; the limit is ${MAX_INITIAL_SCRIPT_KILOBYTES} kB`;
  if (kilobytes > MAX_INITIAL_SCRIPT_KILOBYTES) throw new Error(summary);
  console.log(summary);
}

exportBundle();
checkAndRemoveSourceMaps();
compressTextFiles();
checkInitialScriptSize();
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
renameSync(STAGING_DIRECTORY, OUTPUT_DIRECTORY);
