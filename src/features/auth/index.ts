export { useCurrentUserRefresh } from './hooks/useCurrentUserRefresh';
export { UsernameScreen } from './screens/UsernameScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
// Scaffold: replace with a re-export of the implementation.
export function EmailVerifyScreen(): null {
  return null;
}
