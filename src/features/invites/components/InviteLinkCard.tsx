import { linkPaths } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { RowText } from '../../../shared/components/RowText';
import { Text } from '../../../shared/components/Text';
import { useLinkSharing } from '../../../shared/hooks/useLinkSharing';
import { useRegenerateInviteLink } from '../hooks/useRegenerateInviteLink';
import type { InviteTarget } from '../services/inviteService';
import { InviteQrSheet } from './InviteQrSheet';

interface LinkActionProps {
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  onPress(): void;
}

function LinkAction({ icon, label, accessibilityLabel, onPress }: LinkActionProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1 rounded-cover bg-control px-1 py-2.5 active:bg-pressed"
    >
      <Icon name={icon} size={22} tone="primary" />
      <Text variant="metaStrong" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface InviteLinkCardProps {
  target: InviteTarget;
  name: string;
  inviteToken: string;
  canRegenerate: boolean;
}

/** The link with copy, share, QR code and, if `canRegenerate`, regenerate. */
export function InviteLinkCard({
  target,
  name,
  inviteToken,
  canRegenerate,
}: InviteLinkCardProps): ReactElement {
  const { t } = useTranslation('invites');
  const { url, copyLink, shareLink } = useLinkSharing(linkPaths.invite(inviteToken), name);
  const { isPending, confirmRegeneration } = useRegenerateInviteLink(target);
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3.5">
        <Icon name="link" size={22} tone="primary" />
        <RowText
          title={t('link.title')}
          description={t('link.description', { context: target.kind })}
        />
      </View>
      <View className="rounded-cover bg-scrim px-3.5 py-3">
        <Text variant="meta" tone="primary" numberOfLines={1} ellipsizeMode="middle">
          {url}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <LinkAction
          icon="content-copy"
          label={t('link.copy')}
          accessibilityLabel={t('link.copyLabel')}
          onPress={copyLink}
        />
        <LinkAction
          icon="ios-share"
          label={t('link.share')}
          accessibilityLabel={t('link.shareLabel')}
          onPress={shareLink}
        />
        <LinkAction
          icon="qr-code-2"
          label={t('link.qrCode')}
          accessibilityLabel={t('link.qrCodeLabel')}
          onPress={() => setIsQrCodeOpen(true)}
        />
      </View>
      {canRegenerate && (
        <Button
          label={t('regenerate.action')}
          icon="autorenew"
          variant="plain"
          size="small"
          isLoading={isPending}
          onPress={() => confirmRegeneration(t('regenerate.message'))}
          className="-mb-2 -mt-1"
        />
      )}
      {isQrCodeOpen && (
        <InviteQrSheet name={name} url={url} onClose={() => setIsQrCodeOpen(false)} />
      )}
    </Card>
  );
}
