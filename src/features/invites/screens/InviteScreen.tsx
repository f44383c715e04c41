import type { InvitePreview } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getErrorText, hasErrorCode } from '../../../shared/api/apiError';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Gradient } from '../../../shared/components/Gradient';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Skeleton } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { useBottomInset } from '../../../shared/navigation/insets';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useOptionalUser } from '../../../shared/session/useSession';
import { gradients } from '../../../shared/theme/tokens';
import { InviteSummary } from '../components/InviteSummary';
import { useAcceptInvite } from '../hooks/useAcceptInvite';
import { useInvitePreview } from '../hooks/useInvitePreview';

const [, GLOW_COLOR] = gradients.indigo;

function InviteSkeleton(): ReactElement {
  return (
    <View className="flex-1 justify-center pb-32">
      <Skeleton>
        <View className="items-center gap-4">
          <View className="h-24 w-24 rounded-sheet bg-control" />
          <View className="h-6 w-1/2 rounded-full bg-control" />
          <View className="h-3 w-1/3 rounded-full bg-card" />
        </View>
      </Skeleton>
    </View>
  );
}

/** Also opens while signed out. Linking then reopens it once the user has an account. */
export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>): ReactElement {
  const { inviteToken } = route.params;
  const { t } = useTranslation(['invites', 'common']);
  const user = useOptionalUser();
  const bottomInset = useBottomInset();
  const previewQuery = useInvitePreview(inviteToken);
  const acceptance = useAcceptInvite(inviteToken);
  const isStale =
    hasErrorCode(previewQuery.error, 'INVITE_NOT_FOUND') ||
    hasErrorCode(acceptance.error, 'INVALID_INVITE');

  function openTarget({ kind, id }: InvitePreview): void {
    if (kind === 'chat') navigation.replace('Chat', { chatId: id });
    else navigation.replace('Channel', { channelId: id });
  }

  function handleAccept(invite: InvitePreview): void {
    if (!user) navigation.popTo('Welcome');
    else if (invite.isJoined) openTarget(invite);
    else acceptance.mutate(invite, { onSuccess: () => openTarget(invite) });
  }

  if (isStale) {
    return (
      <Screen>
        <ScreenHeader />
        <EmptyState icon="link-off" title={t('stale.title')} message={t('stale.message')}>
          <Button
            label={t('common:close')}
            variant="secondary"
            size="medium"
            onPress={navigation.goBack}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen backdrop={<Gradient colors={[GLOW_COLOR, GLOW_COLOR]} opacities={[0.45, 0]} />}>
      <ScreenHeader />
      <QueryView query={previewQuery} skeleton={<InviteSkeleton />}>
        {invite => (
          <>
            <ScrollView contentContainerClassName="grow justify-center px-5 pb-4">
              <InviteSummary invite={invite} />
            </ScrollView>
            <View className="gap-2 px-5 pt-2" style={{ paddingBottom: bottomInset }}>
              {acceptance.error && (
                <Text role="alert" variant="meta" tone="danger" className="text-center">
                  {getErrorText(acceptance.error)}
                </Text>
              )}
              {!user && (
                <Text variant="meta" tone="muted" className="text-center">
                  {t('preview.signedOutHint')}
                </Text>
              )}
              <Button
                label={t(invite.isJoined ? 'preview.open' : 'preview.accept', {
                  context: invite.kind,
                })}
                isLoading={acceptance.isPending}
                onPress={() => handleAccept(invite)}
              />
              <Button
                label={t('preview.decline')}
                variant="plain"
                size="medium"
                onPress={navigation.goBack}
              />
            </View>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
