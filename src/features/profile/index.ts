export { openUserSheet, UserSheetHost } from './components/UserSheet';
export { DevicesScreen } from './screens/DevicesScreen';
export { ProfileScreen } from './screens/ProfileScreen';
export { SharedProfileScreen } from './screens/SharedProfileScreen';
