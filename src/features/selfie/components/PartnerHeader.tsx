import type { SelfiePartner } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BackButton } from '../../../shared/components/BackButton';
import { Button } from '../../../shared/components/Button';
import { RemoteImage } from '../../../shared/components/RemoteImage';
import { Text } from '../../../shared/components/Text';
import { ImageViewer } from '../../messages';

interface PartnerHeaderProps {
  partner: SelfiePartner;
  isLeaving: boolean;
  onNext(): void;
  onReport(): void;
}

export function PartnerHeader({
  partner: { username, selfieUrl },
  isLeaving,
  onNext,
  onReport,
}: PartnerHeaderProps): ReactElement {
  const { t } = useTranslation('selfie');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <View className="flex-row items-center gap-1 py-2 pl-2 pr-4">
      <BackButton />
      <Pressable
        role="button"
        aria-label={t('partnerSelfie', { username })}
        onPress={() => setIsViewerOpen(true)}
        className="active:opacity-70"
      >
        <RemoteImage url={selfieUrl} className="h-[88px] w-[72px] rounded-card bg-raised" />
      </Pressable>
      <View className="flex-1 gap-1.5 pl-2">
        <Text role="heading" variant="section" numberOfLines={1} className="pl-1">
          {username}
        </Text>
        <View className="max-w-72 flex-row flex-wrap gap-x-2">
          <Button
            label={t('room.report')}
            variant="danger"
            size="small"
            className="grow"
            onPress={onReport}
          />
          <Button
            label={t('room.next')}
            size="small"
            isLoading={isLeaving}
            className="grow"
            onPress={onNext}
          />
        </View>
      </View>
      {isViewerOpen && <ImageViewer url={selfieUrl} onClose={() => setIsViewerOpen(false)} />}
    </View>
  );
}
