import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionRow } from '../../../shared/components/ActionRow';
import { Card } from '../../../shared/components/Card';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { ListSkeleton } from '../../../shared/components/Skeleton';
import { TabHeader } from '../../../shared/components/TabHeader';
import { useTimeFormatter } from '../../../shared/format/timeFormatter';
import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { useTabBarClearance } from '../../../shared/navigation/insets';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCurrentUser } from '../../../shared/session/useSession';
import { AccountSettings } from '../components/AccountSettings';
import { AvatarEditor } from '../components/AvatarEditor';
import { ProfileCard } from '../components/ProfileCard';
import { ProfileLists } from '../components/ProfileLists';
import { ShareProfileButton } from '../components/ShareProfileButton';
import { useOwnProfile } from '../hooks/useProfiles';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { navigate } = useAppNavigation();
  const { formatDate } = useTimeFormatter();
  const user = useCurrentUser();
  const profileQuery = useOwnProfile();
  const refreshControl = usePullToRefresh(profileQuery.refetch);
  const tabBarClearance = useTabBarClearance();

  const emptyState = (
    <Card className="mx-5 p-1">
      <ActionRow
        icon="explore"
        title={t('lists.discover')}
        description={t('lists.discoverDescription')}
        opensScreen
        onPress={() => navigate('Tabs', { screen: 'Discover' })}
      />
    </Card>
  );

  return (
    <Screen>
      <TabHeader title={t('title')} />
      <ScrollView refreshControl={refreshControl}>
        <View className="gap-3" style={{ paddingBottom: tabBarClearance }}>
          <ProfileCard
            avatar={<AvatarEditor user={user} />}
            username={user.username}
            subtitle={t('joined', { date: formatDate(user.createdAt) })}
          >
            <ShareProfileButton user={user} />
          </ProfileCard>
          {user.email === null && (
            <View className="mx-5 rounded-card bg-primarySurface p-1">
              <ActionRow
                icon="mark-email-unread"
                title={t('email.add')}
                description={t('email.addDescription')}
                opensScreen
                onPress={() => navigate('EmailVerify')}
              />
            </View>
          )}
          <QueryView query={profileQuery} skeleton={<ListSkeleton rowCount={2} />}>
            {profile => <ProfileLists profile={profile} emptyState={emptyState} />}
          </QueryView>
          <AccountSettings user={user} />
        </View>
      </ScrollView>
    </Screen>
  );
}
