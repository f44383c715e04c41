import { readFileSync } from 'node:fs';

/** Throws if the bundle contains a module from one of the top-level `forbiddenDirectories`. */
export function checkBundleSources(sourceMapPath: string, forbiddenDirectories: string[]): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  if (!sources.some(source => /^\/(src|node_modules)\//.test(source))) {
    throw new Error(`${sourceMapPath} does not list its sources relative to the repository root`);
  }

  const forbiddenSources = sources.filter(source =>
    forbiddenDirectories.some(directory => source.startsWith(`/${directory}/`)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} lists forbidden sources: ${forbiddenSources.join(', ')}`);
  }
}
