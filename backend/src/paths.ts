import path from 'node:path';

/** Resolved through the workspace, so that it is the same for `src/` and the built `dist/`. */
export const BACKEND_DIRECTORY = path.dirname(require.resolve('@samesky/backend/package.json'));
