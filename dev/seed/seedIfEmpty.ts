import type { AppContext } from '../../backend/src/context';

export async function seedIfEmpty(_context: AppContext): Promise<void> {}
