import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Text } from '../components/Text';
import { gradients } from '../theme/tokens';

/** The outline in `assets/mark.svg`: a speech bubble that holds a setting sun. */
const MARK_PATH =
  'M24 0a24 24 0 0 1 0 48H4a4 4 0 0 1-4-4V24A24 24 0 0 1 24 0Z' +
  'M12 27h24a12 12 0 0 0-24 0Zm5 5a2 2 0 0 0 0 4h14a2 2 0 0 0 0-4Z';

export function Mark({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={gradients.accent[0]} />
          <Stop offset={1} stopColor={gradients.accent[1]} />
        </LinearGradient>
      </Defs>
      <Path d={MARK_PATH} fillRule="evenodd" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5">
      <Mark size={28} />
      <Text variant="section" maxFontSizeMultiplier={1.2}>
        {t('appName')}
      </Text>
    </View>
  );
}
