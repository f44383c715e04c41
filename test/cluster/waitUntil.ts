import { retry } from 'es-toolkit';

const POLL_INTERVAL_MS = 50;
const MAX_POLL_COUNT = 800;

/** Polls the state of other processes until `assertState` no longer throws. */
export async function waitUntil(assertState: () => unknown): Promise<void> {
  await retry(async () => assertState(), { delay: POLL_INTERVAL_MS, retries: MAX_POLL_COUNT });
}
