import type { Channel } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../shared/components/ActionRow';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { showToast } from '../../../shared/components/Toast';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useDeleteChannel } from '../hooks/useChannelMutations';

interface DeleteChannelRowProps {
  channel: Channel;
  /** Called before the channel's screens close. */
  onDeleted?(): void;
}

export function DeleteChannelRow({ channel, onDeleted }: DeleteChannelRowProps): ReactElement {
  const { t } = useTranslation(['channels', 'common']);
  const navigation = useAppNavigation();
  const deletion = useDeleteChannel(() => {
    onDeleted?.();
    navigation.popToTop();
    showToast(t('deletion.done'));
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title', { name: channel.name }),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(channel.id);
  }

  return (
    <ActionRow
      icon="delete-outline"
      title={t('deletion.action')}
      isDestructive
      onPress={confirmDeletion}
    />
  );
}
