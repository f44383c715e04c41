import type { AppContext } from '../../context';

export function registerNotificationEvents(_context: AppContext): void {}
