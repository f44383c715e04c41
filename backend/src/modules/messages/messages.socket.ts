import type { AppContext } from '../../context';

export function registerMessageEvents(_context: AppContext): void {}
