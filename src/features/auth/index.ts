export { WelcomeActions } from './components/WelcomeActions';
export { storeCurrentUser, useCurrentUserRefresh } from './hooks/useCurrentUserRefresh';
export { EmailVerifyScreen } from './screens/EmailVerifyScreen';
export { UsernameScreen } from './screens/UsernameScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
