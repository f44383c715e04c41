import type { RootParamList, TabName } from '../../src/shared/navigation/routes';

type RouteName = keyof RootParamList;

export interface StackRoute {
  name: string;
  params?: { chatId?: string; channelId?: string; screen?: string };
}

/** A screen opens in the side pane if it lies directly on one of these. The first is its parent. */
const SIDE_PANE_OPENERS: Record<string, RouteName[]> = {
  Thread: ['Chat', 'PostDiscussion'],
  ChatSettings: ['Chat'],
  ChatEditor: ['ChatSettings'],
  Members: ['ChatSettings', 'Members'],
  PostDiscussion: ['Channel'],
  PostEditor: ['Channel', 'PostDiscussion'],
  ChannelSettings: ['Channel'],
  ChannelEditor: ['ChannelSettings'],
  Followers: ['ChannelSettings'],
} satisfies Partial<Record<RouteName, RouteName[]>>;

/** The tab to which each screen belongs. */
const HOME_TABS: Record<string, TabName> = {
  Suggestions: 'Camera',
  RecentCaptures: 'Camera',
  NearbyMap: 'Discover',
  AllChannels: 'Discover',
  Chat: 'Chats',
  Thread: 'Chats',
  ChatSettings: 'Chats',
  Members: 'Chats',
  DmRequests: 'Chats',
  Channel: 'Chats',
  ChannelSettings: 'Chats',
  Followers: 'Chats',
  PostEditor: 'Chats',
  PostDiscussion: 'Chats',
  SelfieRoom: 'Selfie',
  EmailVerify: 'Profile',
  Devices: 'Profile',
  BlockedUsers: 'Profile',
} satisfies Partial<Record<RouteName, TabName>>;

export function getHomeTab(route: StackRoute): TabName | undefined {
  return HOME_TABS[route.name];
}

export function getConversationId({ params }: StackRoute): string | undefined {
  return params?.chatId ?? params?.channelId;
}

function opensBeside(route: StackRoute, previousRoute: StackRoute | undefined): boolean {
  if (!previousRoute || !SIDE_PANE_OPENERS[route.name]?.some(name => name === previousRoute.name))
    return false;
  const id = getConversationId(route);
  const previousId = getConversationId(previousRoute);
  // A post discussion's parameters name neither its chat nor its channel.
  return id === previousId || id === undefined || previousId === undefined;
}

/** The routes after the returned index form a stack in the side pane. */
export function findMainIndex(routes: StackRoute[]): number {
  return routes.map((route, index) => opensBeside(route, routes[index - 1])).lastIndexOf(false);
}

/** The screens through which a user reaches `route`, from its chat or channel on. */
export function listParentRoutes({ name, params }: StackRoute): StackRoute[] {
  const parentName = SIDE_PANE_OPENERS[name]?.[0];
  const { chatId, channelId } = params ?? {};
  if (!parentName || !(chatId ?? channelId)) return [];
  const parentRoute = { name: parentName, params: chatId ? { chatId } : { channelId } };
  return [...listParentRoutes(parentRoute), parentRoute];
}
