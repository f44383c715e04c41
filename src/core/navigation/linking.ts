import {
  getStateFromPath,
  type LinkingOptions,
  type PathConfigMap,
} from '@react-navigation/native';
import { APP_SCHEME } from '@samesky/contract';

import type { LinkAdapter } from '../../platform/adapters';
import type { RootParamList } from '../../shared/navigation/routes';

const SIGNED_OUT_PATHS = { Welcome: '', Username: 'start' };

const UNRESTRICTED_PATHS = { EmailVerify: 'email', CommunityRules: 'rules', Privacy: 'privacy' };

/** These open without an account, and again after signing in. */
const PREVIEW_PATHS = { Invite: 'invite/:inviteToken', SharedProfile: 'u/:username' };

const SIGNED_IN_PATHS: PathConfigMap<RootParamList> = {
  Tabs: {
    screens: {
      Camera: '',
      Discover: 'discover',
      Chats: 'chats',
      Selfie: 'selfie',
      Profile: 'profile',
    },
  },
  Suggestions: 'captures/:captureId',
  RecentCaptures: 'captures',
  NearbyMap: 'discover/map',
  AllChannels: 'discover/channels',
  ChatEditor: 'chat-editor',
  Chat: 'chat/:chatId',
  Thread: 'chat/:chatId/thread/:messageId',
  ChatSettings: 'chat/:chatId/settings',
  Members: 'chat/:chatId/members',
  DmRequests: 'requests',
  ChannelEditor: 'channel-editor',
  Channel: 'channel/:channelId',
  ChannelSettings: 'channel/:channelId/settings',
  Followers: 'channel/:channelId/followers',
  PostEditor: 'channel/:channelId/post-editor',
  PostDiscussion: 'post/:postId',
  SelfieRoom: 'selfie/:chatId',
  Devices: 'profile/devices',
  BlockedUsers: 'profile/blocked',
};

/** Outlives the navigation container, which remounts on sign-in and sign-out. */
export interface LinkState {
  isLaunchUrlHandled: boolean;
  /** True once a container has shown a screen. */
  hasNavigated: boolean;
  /** A link that was opened while signed out. */
  pendingPath: string | null;
}

export function createLinkState(): LinkState {
  return { isLaunchUrlHandled: false, hasNavigated: false, pendingPath: null };
}

function isAccountPath(path: string): boolean {
  const state = getStateFromPath(path, { screens: { ...SIGNED_IN_PATHS, ...PREVIEW_PATHS } });
  return state !== undefined && state.routes[0]?.name !== 'Tabs';
}

export function createLinking(
  links: LinkAdapter,
  linkState: LinkState,
  isSignedIn: boolean,
): LinkingOptions<RootParamList> {
  return {
    // The system passes on only the web links of the hosts that the native projects declare.
    prefixes: [`${APP_SCHEME}://`, 'https://*', 'http://*'],
    config: {
      initialRouteName: isSignedIn ? 'Tabs' : 'Welcome',
      screens: {
        ...(isSignedIn ? SIGNED_IN_PATHS : SIGNED_OUT_PATHS),
        ...PREVIEW_PATHS,
        ...UNRESTRICTED_PATHS,
      },
    },
    subscribe: links.subscribeToUrls,
    getInitialURL() {
      if (linkState.isLaunchUrlHandled) return null;
      linkState.isLaunchUrlHandled = true;
      return links.getInitialUrl();
    },
    getStateFromPath(path, config) {
      if (!isSignedIn && isAccountPath(path)) linkState.pendingPath = path;
      return getStateFromPath(path, config);
    },
  };
}

/** The state in which a container starts; it consumes the pending link. Undefined defers to the URL. */
export function takeInitialState(
  linkState: LinkState,
  { config }: LinkingOptions<RootParamList>,
): ReturnType<typeof getStateFromPath> {
  const { pendingPath } = linkState;
  linkState.pendingPath = null;
  if (pendingPath !== null) return getStateFromPath(pendingPath, config);
  // After a change of account, a browser's URL still names the previous container's screen.
  return linkState.hasNavigated ? getStateFromPath('/', config) : undefined;
}
