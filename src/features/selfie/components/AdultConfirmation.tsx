import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useConfirmAdult } from '../hooks/useSelfieActions';
import { MatchIllustration } from './MatchIllustration';
import { SelfieLayout } from './SelfieLayout';

const INTRO_ROWS = [
  { icon: 'shuffle', textKey: 'intro.match' },
  { icon: 'auto-delete', textKey: 'intro.privacy' },
  { icon: 'verified-user', textKey: 'intro.safety' },
] as const;

export function AdultConfirmation(): ReactElement {
  const { t } = useTranslation('selfie');
  const navigation = useAppNavigation();
  const { mutate: confirmAdult, isPending } = useConfirmAdult();
  return (
    <SelfieLayout
      actions={
        <Button
          label={t('intro.confirm')}
          isLoading={isPending}
          className="flex-1"
          onPress={confirmAdult}
        />
      }
    >
      <View className="max-h-52 min-h-20 w-full grow">
        <View className="absolute inset-0">
          <MatchIllustration />
        </View>
      </View>
      <Text role="heading" variant="headline" className="text-center">
        {t('intro.title')}
      </Text>
      <Card className="mt-2 w-full gap-3 p-4">
        {INTRO_ROWS.map(({ icon, textKey }) => (
          <View key={textKey} className="flex-row items-center gap-3.5">
            <Icon name={icon} size={22} tone="primary" />
            <Text className="flex-1">{t(textKey)}</Text>
          </View>
        ))}
      </Card>
      <Button
        label={t('intro.rules')}
        variant="plain"
        size="medium"
        onPress={() => navigation.navigate('CommunityRules')}
      />
    </SelfieLayout>
  );
}
