import type { Profile } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { ChannelCover, ChatCover } from '../../../shared/components/Cover';
import { ListRow } from '../../../shared/components/ListRow';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useOptionalUser } from '../../../shared/session/useSession';

const COLLAPSED_ITEM_COUNT = 3;

interface CollapsibleSectionProps<Item> {
  title: string;
  items: Item[];
  renderItem(item: Item): ReactElement;
}

function CollapsibleSection<Item>({
  title,
  items,
  renderItem,
}: CollapsibleSectionProps<Item>): ReactElement | null {
  const { t } = useTranslation('profile');
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  const toggleButton = (
    <Button
      label={isExpanded ? t('lists.showFewer') : t('lists.showAll', { count: items.length })}
      variant="plain"
      size="small"
      className="-mr-4"
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <View className="px-5">
      <SectionTitle title={title} action={items.length > COLLAPSED_ITEM_COUNT && toggleButton} />
      {(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)).map(renderItem)}
    </View>
  );
}

interface ProfileListsProps {
  profile: Profile;
  emptyState: ReactElement;
}

/** Reading a chat or channel takes an account, so a visitor's tap leads to sign-up. */
export function ProfileLists({
  profile: { chats, channels },
  emptyState,
}: ProfileListsProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { navigate } = useAppNavigation();
  const isSignedIn = useOptionalUser() !== null;
  if (chats.length === 0 && channels.length === 0) return emptyState;

  return (
    <>
      <CollapsibleSection
        title={t('lists.chats')}
        items={chats}
        renderItem={chat => (
          <ListRow
            key={chat.id}
            leading={<ChatCover chat={chat} />}
            title={chat.name}
            subtitle={t('common:memberCount', { count: chat.memberCount })}
            onPress={() =>
              isSignedIn ? navigate('Chat', { chatId: chat.id }) : navigate('Username')
            }
          />
        )}
      />
      <CollapsibleSection
        title={t('lists.channels')}
        items={channels}
        renderItem={channel => (
          <ListRow
            key={channel.id}
            leading={<ChannelCover channel={channel} />}
            title={channel.name}
            subtitle={t('common:followerCount', { count: channel.followerCount })}
            onPress={() =>
              isSignedIn ? navigate('Channel', { channelId: channel.id }) : navigate('Username')
            }
          />
        )}
      />
    </>
  );
}
