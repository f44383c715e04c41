import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Icon, type IconName } from '../components/Icon';
import { colors } from '../theme/tokens';

/** An icon that rises over a horizon, for empty and error states. */
export function HorizonEmblem({ icon }: { icon: IconName }): ReactElement {
  return (
    <View aria-hidden className="items-center">
      <Svg width={176} height={120} viewBox="0 0 176 120" fill={colors.primary}>
        <Path d="M44.2 96a58 58 0 1 1 87.6 0Z" opacity={0.06} />
        <Circle cx={88} cy={58} r={34} opacity={0.14} />
        <Circle cx={18} cy={34} r={2} opacity={0.4} />
        <Circle cx={156} cy={18} r={2.5} opacity={0.5} />
        <Circle cx={164} cy={62} r={1.5} opacity={0.35} />
        <Rect x={16} y={95} width={144} height={3} rx={1.5} opacity={0.35} />
        <Rect x={56} y={105} width={64} height={3} rx={1.5} opacity={0.22} />
        <Rect x={73} y={115} width={30} height={3} rx={1.5} opacity={0.12} />
      </Svg>
      <View className="absolute top-[42px]">
        <Icon name={icon} size={32} tone="primary" />
      </View>
    </View>
  );
}
