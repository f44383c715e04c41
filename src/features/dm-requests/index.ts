export { useDmRequestEvents, usePendingDmRequestCount } from './hooks/useDmRequests';
export { useRequestDm } from './hooks/useRequestDm';
export { DmRequestsScreen } from './screens/DmRequestsScreen';
