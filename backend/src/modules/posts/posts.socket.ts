import type { AppContext } from '../../context';

export function registerPostEvents(_context: AppContext): void {}
