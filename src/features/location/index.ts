export { DistanceRings } from './components/DistanceRings';
export { LocationField } from './components/LocationField';
export { LocationPreview } from './components/LocationPreview';
export { usePosition } from './hooks/usePosition';
export { usePositionRequest } from './hooks/usePositionRequest';
