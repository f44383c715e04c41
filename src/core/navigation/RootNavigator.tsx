import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ReactElement } from 'react';

import { EmailVerifyScreen, UsernameScreen, WelcomeScreen } from '../../features/auth';
import { RecentCapturesScreen, SuggestionsScreen } from '../../features/capture';
import {
  ChannelEditorScreen,
  ChannelScreen,
  ChannelSettingsScreen,
  FollowersScreen,
  PostDiscussionScreen,
  PostEditorScreen,
} from '../../features/channels';
import {
  ChatEditorScreen,
  ChatScreen,
  ChatSettingsScreen,
  MembersScreen,
} from '../../features/chats';
import { AllChannelsScreen, NearbyMapScreen } from '../../features/discover';
import { DmRequestsScreen } from '../../features/dm-requests';
import { InviteScreen } from '../../features/invites';
import { ThreadScreen } from '../../features/messages';
import { BlockedUsersScreen, CommunityRulesScreen, PrivacyScreen } from '../../features/moderation';
import { DevicesScreen, SharedProfileScreen } from '../../features/profile';
import { SelfieRoomScreen } from '../../features/selfie';
import type { RootParamList } from '../../shared/navigation/routes';
import { useShell, type ScreenLayoutProps } from '../../shared/shell/ShellContext';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

/**
 * A link to the screen that is already open only replaces its parameters. The key remounts the
 * screen, so that one chat's state never carries over to another.
 */
function renderKeyedScreen({ route, children }: ScreenLayoutProps): ReactElement {
  if (route.name === 'Tabs') return children;
  return <Fragment key={JSON.stringify(route.params)}>{children}</Fragment>;
}

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { RootStack } = useShell();
  return (
    <RootStack screenLayout={renderKeyedScreen}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
          <Stack.Screen name="RecentCaptures" component={RecentCapturesScreen} />
          <Stack.Screen name="NearbyMap" component={NearbyMapScreen} />
          <Stack.Screen name="AllChannels" component={AllChannelsScreen} />
          <Stack.Screen name="ChatEditor" component={ChatEditorScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="Thread" component={ThreadScreen} />
          <Stack.Screen name="ChatSettings" component={ChatSettingsScreen} />
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen name="DmRequests" component={DmRequestsScreen} />
          <Stack.Screen name="ChannelEditor" component={ChannelEditorScreen} />
          <Stack.Screen name="Channel" component={ChannelScreen} />
          <Stack.Screen name="ChannelSettings" component={ChannelSettingsScreen} />
          <Stack.Screen name="Followers" component={FollowersScreen} />
          <Stack.Screen name="PostEditor" component={PostEditorScreen} />
          <Stack.Screen name="PostDiscussion" component={PostDiscussionScreen} />
          <Stack.Screen name="SelfieRoom" component={SelfieRoomScreen} />
          <Stack.Screen name="Devices" component={DevicesScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Username" component={UsernameScreen} />
        </>
      )}
      <Stack.Screen name="EmailVerify" component={EmailVerifyScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="SharedProfile" component={SharedProfileScreen} />
      <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </RootStack>
  );
}
