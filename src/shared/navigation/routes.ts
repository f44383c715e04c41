import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Camera: undefined;
  Discover: undefined;
  Chats: undefined;
  Selfie: undefined;
  Profile: undefined;
};

export type TabName = keyof TabParamList;

/** Parameters are strings, because each screen has a URL in the web version. */
export type RootParamList = {
  Welcome: undefined;
  Username: undefined;
  EmailVerify: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Suggestions: { captureId: string };
  RecentCaptures: undefined;
  NearbyMap: undefined;
  AllChannels: undefined;

  /** Creates a chat, prefilled with `topic` and the location; with `chatId`, edits that chat. */
  ChatEditor: { chatId?: string; topic?: string; lat?: string; lng?: string } | undefined;
  Chat: { chatId: string };
  Thread: { chatId: string; messageId: string };
  ChatSettings: { chatId: string };
  /** With `handover`, picks the next admin; the user then leaves or takes that role. */
  Members: { chatId: string; handover?: 'leave' | 'publisher' | 'subscriber' };
  DmRequests: undefined;

  ChannelEditor: { channelId?: string } | undefined;
  Channel: { channelId: string };
  ChannelSettings: { channelId: string };
  Followers: { channelId: string };
  PostEditor: { channelId: string; postId?: string };
  PostDiscussion: { postId: string };

  Invite: { inviteToken: string };
  SelfieRoom: { chatId: string };

  SharedProfile: { username: string };
  Devices: undefined;
  BlockedUsers: undefined;
  CommunityRules: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;
