import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '../../../shared/components/Button';
import { Sheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/theme/tokens';

const QR_CODE_SIZE = 212;

interface InviteQrSheetProps {
  name: string;
  url: string;
  onClose(): void;
}

export function InviteQrSheet({ name, url, onClose }: InviteQrSheetProps): ReactElement {
  const { t } = useTranslation(['invites', 'common']);
  return (
    <Sheet onClose={onClose}>
      <View className="gap-4 px-3 pt-1">
        <Text role="heading" variant="section" numberOfLines={2} className="text-center">
          {name}
        </Text>
        {/* Scanners need dark modules on a light ground, with a margin of four modules. */}
        <View
          accessible
          role="img"
          aria-label={t('qrCode.label')}
          className="self-center rounded-sheet bg-white p-7"
        >
          <QRCode
            value={url}
            size={QR_CODE_SIZE}
            color={colors.background}
            backgroundColor={colors.white}
          />
        </View>
        <Text tone="muted" className="max-w-80 self-center text-center">
          {t('qrCode.instructions')}
        </Text>
        <Button label={t('common:done')} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}
