import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  colors: readonly [string, string];
  opacities?: readonly [number, number];
  direction?: 'vertical' | 'diagonal';
}

/** Fills its parent, behind later siblings. A rounded parent needs `overflow-hidden`. */
export function Gradient({
  colors,
  opacities = [1, 1],
  direction = 'vertical',
}: GradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={direction === 'diagonal' ? 1 : 0}
            y2={1}
          >
            <Stop offset={0} stopColor={colors[0]} stopOpacity={opacities[0]} />
            <Stop offset={1} stopColor={colors[1]} stopOpacity={opacities[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
