import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors } from '../theme/tokens';

const SUN_COLOR = '#fff0c9';
const HILL_COLOR = '#47286a';
const SUN_X = 224;
const HORIZON_Y = 320;
const REFLECTION_WIDTHS = [82, 70, 58, 46, 34, 24];

/** Fills its parent. The sea fades out towards the bottom edge. */
export function SunsetScene(): ReactElement {
  const skyId = useId();
  const seaId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 520"
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#272362" />
          <Stop offset={0.48} stopColor="#b04a8a" />
          <Stop offset={0.78} stopColor="#ff8a5c" />
          <Stop offset={1} stopColor="#ffd08a" />
        </LinearGradient>
        <LinearGradient id={seaId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#b04a8a" />
          <Stop offset={0.5} stopColor="#552c5c" />
          <Stop offset={1} stopColor={colors.backgroundEnd} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={HORIZON_Y + 1} fill={`url(#${skyId})`} />
      <Circle cx={SUN_X} cy={292} r={78} fill={SUN_COLOR} opacity={0.2} />
      <Circle cx={SUN_X} cy={292} r={41} fill={SUN_COLOR} />
      <Path d="M0 250C30 234 58 240 82 262S136 304 178 321H0Z" fill={HILL_COLOR} />
      <Path d="M390 277C350 280 318 298 280 321H390Z" fill={HILL_COLOR} />
      <Rect y={HORIZON_Y} width={390} height={200} fill={`url(#${seaId})`} />
      {REFLECTION_WIDTHS.map((width, index) => (
        <Rect
          key={width}
          x={SUN_X - width / 2}
          y={HORIZON_Y + 8 + index * 14.5}
          width={width}
          height={4}
          rx={2}
          fill="#ffdca8"
          opacity={0.9 - index * 0.15}
        />
      ))}
    </Svg>
  );
}
