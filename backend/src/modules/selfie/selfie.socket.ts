import type { AppContext } from '../../context';

export function registerSelfieEvents(_context: AppContext): void {}
