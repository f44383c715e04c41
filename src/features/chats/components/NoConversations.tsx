import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { ConversationFilter } from '../services/conversations';

interface NoConversationsProps {
  filter: ConversationFilter;
  isSearching: boolean;
}

export function NoConversations({ filter, isSearching }: NoConversationsProps): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useAppNavigation();
  if (isSearching) {
    return (
      <EmptyState
        icon="search-off"
        title={t('list.noMatches.title')}
        message={t('list.noMatches.message')}
      />
    );
  }

  const text = {
    title: t(`list.empty.${filter}.title`),
    message: t(`list.empty.${filter}.message`),
  };
  if (filter === 'direct') return <EmptyState icon="mail" {...text} />;
  return (
    <EmptyState icon={filter === 'channels' ? 'campaign' : 'forum'} {...text}>
      {filter === 'channels' ? (
        <Button
          label={t('create.channel')}
          icon="add"
          onPress={() => navigation.navigate('ChannelEditor')}
        />
      ) : (
        <Button
          label={t('list.openCamera')}
          icon="photo-camera"
          onPress={() => navigation.navigate('Tabs', { screen: 'Camera' })}
        />
      )}
      <Button
        label={t('list.openDiscover')}
        variant="plain"
        size="medium"
        onPress={() => navigation.navigate('Tabs', { screen: 'Discover' })}
      />
    </EmptyState>
  );
}
