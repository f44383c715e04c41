import { linkPaths, type User } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { useLinkSharing } from '../../../shared/hooks/useLinkSharing';
import { useSharingUpdate } from '../hooks/useUserUpdates';

export function ShareProfileButton({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('profile');
  const { username, profileShared } = user;
  const { shareLink } = useLinkSharing(
    linkPaths.profile(username),
    t('sharing.linkTitle', { username }),
  );
  const sharingUpdate = useSharingUpdate();

  async function enableSharing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sharing.confirmTitle'),
      message: t('sharing.confirmMessage'),
      confirmLabel: t('sharing.confirm'),
    });
    if (isConfirmed) sharingUpdate.mutate(true, { onSuccess: shareLink });
  }

  return (
    <Button
      label={t('sharing.share')}
      icon="ios-share"
      size="medium"
      isLoading={sharingUpdate.isPending}
      onPress={profileShared ? shareLink : enableSharing}
    />
  );
}
