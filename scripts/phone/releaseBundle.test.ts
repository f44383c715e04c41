import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundleSources } from './releaseBundle';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'source-map-'));

function writeSourceMap(sources: string[]): string {
  const sourceMapPath = path.join(temporaryDirectory, 'index.js.map');
  writeFileSync(sourceMapPath, JSON.stringify({ sources }));
  return sourceMapPath;
}

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test.each(['/dev/fakes.ts', '/test/render.tsx', '/web/adapters/camera.ts'])(
  'rejects a bundle that contains %s',
  source => {
    const sourceMapPath = writeSourceMap(['/index.ts', source]);

    expect(() => checkBundleSources(sourceMapPath)).toThrow(source);
  },
);

test("accepts a library's own web directory", () => {
  const sourceMapPath = writeSourceMap(['/index.ts', '/node_modules/library/web/index.js']);

  expect(() => checkBundleSources(sourceMapPath)).not.toThrow();
});

test('rejects a source map whose paths it cannot classify', () => {
  const sourceMapPath = writeSourceMap(['/checkout/index.ts', '/checkout/dev/fakes.ts']);

  expect(() => checkBundleSources(sourceMapPath)).toThrow('relative to the repository root');
});
