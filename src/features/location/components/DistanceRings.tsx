import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, RadialGradient, Stop } from 'react-native-svg';

import { colors, gradients } from '../../../shared/theme/tokens';

/** Fills its parent with rings around its centre, in place of a map. `radii` are in points. */
export function DistanceRings({ radii }: { radii: number[] }): ReactElement {
  const gradientId = useId();
  const [, glowColor] = gradients.primary;

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={glowColor} stopOpacity={0.2} />
            <Stop offset={1} stopColor={glowColor} stopOpacity={0.04} />
          </RadialGradient>
        </Defs>
        <Line x1="0" y1="50%" x2="100%" y2="50%" stroke={colors.control} strokeDasharray="2 6" />
        <Line x1="50%" y1="0" x2="50%" y2="100%" stroke={colors.control} strokeDasharray="2 6" />
        {radii.map(radius => (
          <Circle
            key={radius}
            cx="50%"
            cy="50%"
            r={radius}
            fill={`url(#${gradientId})`}
            stroke={colors.primarySurface}
          />
        ))}
      </Svg>
    </View>
  );
}
