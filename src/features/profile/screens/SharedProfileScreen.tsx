import type { Profile, PublicUser } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { hasErrorCode } from '../../../shared/api/apiError';
import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconButton } from '../../../shared/components/IconButton';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Skeleton } from '../../../shared/components/Skeleton';
import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { useBottomInset } from '../../../shared/navigation/insets';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useOptionalUser } from '../../../shared/session/useSession';
import { useRequestDm } from '../../dm-requests';
import { PROFILE_AVATAR_SIZE, ProfileCard } from '../components/ProfileCard';
import { ProfileLists } from '../components/ProfileLists';
import { openUserSheet } from '../components/UserSheet';
import { useSharedProfile } from '../hooks/useProfiles';

function RequestDmButton({ user }: { user: PublicUser }): ReactElement {
  const { t } = useTranslation('profile');
  const requestDm = useRequestDm();
  return (
    <Button
      label={t('requestDm')}
      icon="chat-bubble"
      size="medium"
      onPress={() => requestDm(user)}
    />
  );
}

function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 px-5">
        <View className="h-56 rounded-card bg-control" />
        <View className="h-[72px] rounded-card bg-card" />
        <View className="h-[72px] rounded-card bg-card" />
      </View>
    </Skeleton>
  );
}

function ProfileContent({
  profile,
  canContact,
}: {
  profile: Profile;
  canContact: boolean;
}): ReactElement {
  const { t } = useTranslation('profile');
  const { user, chats, channels } = profile;
  const counts = [
    t('chatCount', { count: chats.length }),
    t('channelCount', { count: channels.length }),
  ];
  return (
    <>
      <ProfileCard
        avatar={<Avatar user={user} size={PROFILE_AVATAR_SIZE} />}
        username={user.username}
        subtitle={counts.join(' · ')}
      >
        {canContact && <RequestDmButton user={user} />}
      </ProfileCard>
      <ProfileLists
        profile={profile}
        emptyState={
          <EmptyState
            icon="forum"
            title={t('lists.emptyTitle')}
            message={t('lists.emptyMessage', { username: user.username })}
          />
        }
      />
    </>
  );
}

export function SharedProfileScreen({
  navigation,
  route,
}: ScreenProps<'SharedProfile'>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const currentUser = useOptionalUser();
  const profileQuery = useSharedProfile(route.params.username);
  const refreshControl = usePullToRefresh(profileQuery.refetch);
  const bottomInset = useBottomInset();
  const owner = profileQuery.data?.user;
  const canContact = currentUser !== null && owner !== undefined && owner.id !== currentUser.id;

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        actions={
          canContact && (
            <IconButton
              icon="more-horiz"
              accessibilityLabel={t('common:options')}
              onPress={() => openUserSheet(owner)}
            />
          )
        }
      />
      <ScrollView refreshControl={refreshControl} contentContainerClassName="grow">
        <View className="grow gap-3 pt-1" style={{ paddingBottom: bottomInset }}>
          {hasErrorCode(profileQuery.error, 'PROFILE_NOT_FOUND') ? (
            <EmptyState
              icon="lock"
              title={t('shared.unavailableTitle')}
              message={t('shared.unavailableMessage')}
            />
          ) : (
            <QueryView query={profileQuery} skeleton={<ProfileSkeleton />}>
              {profile => <ProfileContent profile={profile} canContact={canContact} />}
            </QueryView>
          )}
        </View>
      </ScrollView>
      {!currentUser && (
        <View className="gap-1 px-5 pt-2" style={{ paddingBottom: bottomInset }}>
          <Button label={t('shared.join')} onPress={() => navigation.navigate('Username')} />
          <Button
            label={t('shared.signIn')}
            variant="plain"
            size="medium"
            onPress={() => navigation.navigate('EmailVerify')}
          />
        </View>
      )}
    </Screen>
  );
}
