import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

import { FULL_WINDOW_PANE, type Pane } from '../../src/shared/shell/PaneContext';
import {
  findMainIndex,
  getConversationId,
  getHomeTab,
  type StackRoute,
} from '../navigation/routeRelations';

const DEFAULT_CONTENT_WIDTH = 640;

/** By the name of the screen or tab. */
const CONTENT_WIDTHS: Record<string, number | 'full'> = {
  Camera: 'full',
  Chat: 'full',
  Discover: 760,
  NearbyMap: 760,
  AllChannels: 760,
  Selfie: 760,
  SelfieRoom: 760,
};

/** Short screens, and those with artwork of their own, lie on a centred card of at most this size. */
const CARD_SIZES: Record<string, CardSize> = {
  Suggestions: { maxWidth: 760, maxHeight: 960 },
  Invite: { maxWidth: 560, maxHeight: 640 },
  EmailVerify: { maxWidth: 480, maxHeight: 440 },
  Username: { maxWidth: 480, maxHeight: 470 },
};

interface CardSize {
  maxWidth: number;
  maxHeight: number;
}

export interface Placement {
  area: 'list' | 'main' | 'side';
  isVisible: boolean;
  pane: Pane;
  cardSize?: CardSize;
}

export interface Arrangement {
  /** One for each route. */
  placements: Placement[];
  /** The selected item of the rail. Without it, there is no rail. */
  selectedTab?: string;
  /** Set if the list shows although the stack's own tab is not Chats. */
  extraList?: Placement;
  /** Fills the main area while no route does. */
  filler?: 'artwork' | 'emptyPane';
}

export const WIDE_PANE: Pane = { ...FULL_WINDOW_PANE, hasTabBar: false };

export function arrangeNarrowWindow(routes: StackRoute[]): Arrangement {
  return {
    placements: routes.map(route => ({
      area: 'main',
      isVisible: route === routes.at(-1),
      pane: FULL_WINDOW_PANE,
    })),
  };
}

function arrangeSignedOut(routes: StackRoute[]): Arrangement {
  return {
    placements: routes.map(route => ({
      area: 'side',
      isVisible: route === routes.at(-1),
      pane: WIDE_PANE,
      cardSize: CARD_SIZES[route.name],
    })),
    filler: 'artwork',
  };
}

function getContentMaxWidth(screenName: string): number | undefined {
  const width = CONTENT_WIDTHS[screenName] ?? DEFAULT_CONTENT_WIDTH;
  return width === 'full' ? undefined : width;
}

export function arrangeWideWindow(routes: StackRoute[], fitsThreePanes: boolean): Arrangement {
  const mainIndex = findMainIndex(routes);
  const mainRoute = routes[mainIndex];
  const tabsRoute = routes.filter(({ name }) => name === 'Tabs').at(-1);
  if (!tabsRoute || !mainRoute) return arrangeSignedOut(routes);

  const stackTab = getFocusedRouteNameFromRoute(tabsRoute) ?? 'Camera';
  const selectedTab = getHomeTab(mainRoute) ?? stackTab;
  const isSideOpen = mainRoute !== routes.at(-1);
  const list: Placement = {
    area: 'list',
    isVisible: selectedTab === 'Chats' && (fitsThreePanes || !isSideOpen),
    pane: { ...WIDE_PANE, isSecondary: true, openConversationId: getConversationId(mainRoute) },
  };

  /** The list replaces the back button of a conversation, unless another tab led to it. */
  function isOpenedFromList(route: StackRoute): boolean {
    return stackTab === 'Chats' && getHomeTab(route) === 'Chats';
  }

  function placeRoute(route: StackRoute, index: number): Placement {
    if (route === tabsRoute && stackTab === 'Chats') return list;
    if (index > mainIndex) {
      const backControl = index === mainIndex + 1 ? 'close' : 'back';
      return {
        area: 'side',
        isVisible: route === routes.at(-1),
        pane: { ...WIDE_PANE, isSecondary: true, backControl },
      };
    }
    return {
      area: 'main',
      isVisible: route === mainRoute,
      cardSize: CARD_SIZES[route.name],
      pane: {
        ...WIDE_PANE,
        backControl: isOpenedFromList(route) ? 'none' : 'back',
        contentMaxWidth: getContentMaxWidth(route.name === 'Tabs' ? stackTab : route.name),
        isBesideFocusedScreen: route === mainRoute && isSideOpen,
      },
    };
  }

  return {
    placements: routes.map(placeRoute),
    selectedTab,
    extraList: selectedTab === 'Chats' && stackTab !== 'Chats' ? list : undefined,
    filler: mainRoute === tabsRoute && stackTab === 'Chats' ? 'emptyPane' : undefined,
  };
}
