import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type { ReactElement } from 'react';

import { colors, type ColorName } from '../theme/tokens';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Decorative. The control around it carries the accessibility label. */
export function Icon({ name, size = 24, tone = 'text' }: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={colors[tone]} aria-hidden />;
}
