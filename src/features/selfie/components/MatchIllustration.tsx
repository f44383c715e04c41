import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors, gradients } from '../../../shared/theme/tokens';

interface PortraitProps {
  gradient: readonly [string, string];
  transform: string;
}

function Portrait({ gradient, transform }: PortraitProps): ReactElement {
  const gradientId = useId();
  return (
    <G transform={transform}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={gradient[0]} />
          <Stop offset={1} stopColor={gradient[1]} />
        </LinearGradient>
      </Defs>
      <Rect x={-4} y={-4} width={128} height={164} rx={26} fill={colors.background} />
      <Rect width={120} height={156} rx={22} fill={`url(#${gradientId})`} />
      <Path d="M20 156v-8a40 40 0 0 1 80 0v8Z" fill={colors.raised} opacity={0.75} />
      <Circle cx={60} cy={70} r={30} fill={colors.text} />
      <Path
        d="M50 64v3M70 64v3M50 79a13 13 0 0 0 20 0"
        fill="none"
        stroke={colors.raised}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </G>
  );
}

/** Two selfies side by side. Fills its parent. */
export function MatchIllustration(): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 290 200">
      <Portrait gradient={gradients.indigo} transform="translate(148 12) rotate(9)" />
      <Portrait gradient={gradients.accent} transform="translate(20 30) rotate(-9)" />
    </Svg>
  );
}
