export { useSelfieEvents } from './hooks/useSelfieEvents';
export { SelfieRoomScreen } from './screens/SelfieRoomScreen';
export { SelfieScreen } from './screens/SelfieScreen';
