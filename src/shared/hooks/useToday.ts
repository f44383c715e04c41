import { startOfToday } from 'date-fns/startOfToday';
import { useMemo, useSyncExternalStore } from 'react';

import type { Unsubscribe } from '../../platform/adapters';

/** Polling also notices a change of time zone, and time that passed while the app was suspended. */
const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The start of the local day. Renders again after midnight, when "Today" becomes "Yesterday". */
export function useToday(): Date {
  const todayMs = useSyncExternalStore(subscribeToClock, () => startOfToday().getTime());
  return useMemo(() => new Date(todayMs), [todayMs]);
}
