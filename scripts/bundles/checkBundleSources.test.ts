import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundleSources } from './checkBundleSources';

const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'web'];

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
    const sourceMapPath = writeSourceMap(['/src/App.tsx', source]);

    expect(() => checkBundleSources(sourceMapPath, FORBIDDEN_DIRECTORIES)).toThrow(source);
  },
);

test("accepts a library's own web directory", () => {
  const sourceMapPath = writeSourceMap(['/src/App.tsx', '/node_modules/library/web/index.js']);

  expect(() => checkBundleSources(sourceMapPath, FORBIDDEN_DIRECTORIES)).not.toThrow();
});

test('rejects a source map whose paths it cannot classify', () => {
  const sourceMapPath = writeSourceMap(['/checkout/src/App.tsx', '/checkout/dev/fakes.ts']);

  expect(() => checkBundleSources(sourceMapPath, FORBIDDEN_DIRECTORIES)).toThrow(
    'relative to the repository root',
  );
});
