import type { Channel } from '@samesky/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryView } from '../../../shared/components/QueryView';
import { useChannel } from '../hooks/useChannel';

interface OwnedChannelViewProps {
  channelId: string;
  children(channel: Channel): ReactNode;
}

/** Loads the channel for a screen that is for its owner, but that anyone can reach by its URL. */
export function OwnedChannelView({ channelId, children }: OwnedChannelViewProps): ReactElement {
  const { t } = useTranslation(['common', 'errors']);
  const channelQuery = useChannel(channelId);
  return (
    <QueryView query={channelQuery}>
      {channel =>
        channel.role === 'owner' ? (
          children(channel)
        ) : (
          <EmptyState icon="lock" title={t('unavailable')} message={t('errors:OWNER_REQUIRED')} />
        )
      }
    </QueryView>
  );
}
