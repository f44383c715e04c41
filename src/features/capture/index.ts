export { CameraFallback } from './components/CameraFallback';
export { ShutterButton } from './components/ShutterButton';
export { Viewfinder } from './components/Viewfinder';
export { useCamera } from './hooks/useCamera';
export { CameraScreen } from './screens/CameraScreen';
export { RecentCapturesScreen } from './screens/RecentCapturesScreen';
export { SuggestionsScreen } from './screens/SuggestionsScreen';
