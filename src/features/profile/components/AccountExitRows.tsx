import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ActionRow } from '../../../shared/components/ActionRow';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { colors } from '../../../shared/theme/tokens';
import { useAccountDeletion, useSignOut } from '../hooks/useAccountExit';

export function SignOutRow({ email }: { email: string | null }): ReactElement {
  const { t } = useTranslation('profile');
  const { navigate } = useAppNavigation();
  const signOut = useSignOut();

  async function requestEmail(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.blockedTitle'),
      message: t('signOut.blockedMessage'),
      confirmLabel: t('email.add'),
    });
    if (isConfirmed) navigate('EmailVerify');
  }

  async function confirmSignOut(): Promise<void> {
    if (signOut.isPending) return;
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: t('signOut.message', { email }),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <ActionRow
      icon="logout"
      title={t('signOut.action')}
      trailing={signOut.isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
      onPress={email === null ? requestEmail : confirmSignOut}
    />
  );
}

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation('profile');
  const deletion = useAccountDeletion();

  async function confirmDeletion(): Promise<void> {
    if (deletion.isPending) return;
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <ActionRow
      icon="delete-forever"
      title={t('deletion.action')}
      isDestructive
      trailing={deletion.isPending && <ActivityIndicator aria-hidden color={colors.danger} />}
      onPress={confirmDeletion}
    />
  );
}
