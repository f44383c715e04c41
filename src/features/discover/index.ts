export { SuggestionRow } from './components/SuggestionRow';
export { AllChannelsScreen } from './screens/AllChannelsScreen';
export { DiscoverScreen } from './screens/DiscoverScreen';
export { NearbyMapScreen } from './screens/NearbyMapScreen';
