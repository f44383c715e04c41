import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { MessagingProvider } from '../../features/messages';
import { useAdapters } from '../../platform/AdaptersContext';
import { DialogHost } from '../../shared/components/Dialog';
import { colors } from '../../shared/theme/tokens';
import { SignedInShell } from '../providers/SignedInShell';
import { createLinking, takeInitialState, type LinkState } from './linking';
import { RootNavigator } from './RootNavigator';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

interface NavigationRootProps {
  isSignedIn: boolean;
  linkState: LinkState;
}

export function NavigationRoot({
  isSignedIn,
  linkState,
}: NavigationRootProps): ReactElement | null {
  const { links } = useAdapters();
  const [linking] = useState(() => createLinking(links, linkState, isSignedIn));
  const [initialState] = useState(() => takeInitialState(linkState, linking));
  const [isReady, setIsReady] = useState(false);
  if (useIsRestoring()) return null;

  function handleReady(): void {
    linkState.hasNavigated = true;
    setIsReady(true);
  }

  const screens = (
    <PortalProvider>
      <RootNavigator isSignedIn={isSignedIn} />
      {isSignedIn && isReady && <SignedInShell />}
      <DialogHost />
    </PortalProvider>
  );
  return (
    <NavigationContainer
      linking={linking}
      initialState={initialState}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
    >
      {isSignedIn ? <MessagingProvider>{screens}</MessagingProvider> : screens}
    </NavigationContainer>
  );
}
