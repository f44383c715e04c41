import {
  NavigationProvider,
  type NavigationProp,
  type ParamListBase,
  type Route,
} from '@react-navigation/native';
import { clsx } from 'clsx';
import { zip } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { WelcomeActions } from '../../src/features/auth';
import { ChatsScreen } from '../../src/features/chats';
import { useBackButton } from '../../src/shared/hooks/useBackButton';
import { useFitsThreePanes, useIsWideWindow } from '../mediaQueries';
import { AppLinkBar } from './AppLinkBar';
import { arrangeNarrowWindow, arrangeWideWindow, type Placement } from './arrangePanes';
import { EmptyPane } from './EmptyPane';
import { NavigationRail } from './NavigationRail';
import { PaneFrame } from './PaneFrame';
import { WelcomeArtwork } from './WelcomeArtwork';

/** The stack grows with the browser's history, so its older screens are unmounted. */
const MAX_MOUNTED_SCREEN_COUNT = 6;

interface StackScreen {
  route: Route<string>;
  navigation: NavigationProp<ParamListBase>;
  render(): ReactElement;
}

function EscapeHandler({ onEscape }: { onEscape(): void }): null {
  useBackButton(onEscape);
  return null;
}

function renderContent(
  { route, navigation, render }: StackScreen,
  { area }: Placement,
): ReactElement {
  if (route.name !== 'Welcome' || area !== 'side') return render();
  // The artwork of this screen is already in the main area.
  return (
    <NavigationProvider route={route} navigation={navigation}>
      <div className="my-auto">
        <WelcomeActions />
      </div>
    </NavigationProvider>
  );
}

export function WindowLayout({ screens }: { screens: StackScreen[] }): ReactElement {
  const isWide = useIsWideWindow();
  const fitsThreePanes = useFitsThreePanes();
  const routes = screens.map(({ route }) => route);
  const { placements, selectedTab, extraList, filler } = isWide
    ? arrangeWideWindow(routes, fitsThreePanes)
    : arrangeNarrowWindow(routes);
  const tabsScreen = screens.filter(({ route }) => route.name === 'Tabs').at(-1);
  const mountedScreens = zip(screens, placements).filter(
    ([screen], index) =>
      screen === tabsScreen || index >= screens.length - MAX_MOUNTED_SCREEN_COUNT,
  );

  return (
    <div className={clsx('window-layout', filler === 'artwork' && 'signed-out')}>
      {tabsScreen && selectedTab && (
        <NavigationRail
          selectedTab={selectedTab}
          onSelect={tabName => tabsScreen.navigation.navigate('Tabs', { screen: tabName })}
        />
      )}
      {tabsScreen && extraList && (
        <PaneFrame placement={extraList}>
          <NavigationProvider route={tabsScreen.route} navigation={tabsScreen.navigation}>
            <ChatsScreen />
          </NavigationProvider>
        </PaneFrame>
      )}
      {mountedScreens.map(([screen, placement]) => (
        <PaneFrame key={screen.route.key} placement={placement}>
          {renderContent(screen, placement)}
          <AppLinkBar route={screen.route} />
          {placement.area === 'side' && placement.isVisible && placement.pane.isSecondary && (
            <EscapeHandler onEscape={screen.navigation.goBack} />
          )}
        </PaneFrame>
      ))}
      {filler === 'artwork' && <WelcomeArtwork />}
      {filler === 'emptyPane' && <EmptyPane />}
    </div>
  );
}
