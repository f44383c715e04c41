import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';

const VARIANTS = {
  neutral: { surfaceClass: 'bg-control', tone: 'text' },
  selected: { surfaceClass: 'bg-primary', tone: 'onPrimary' },
  topic: { surfaceClass: 'bg-accentSurface', tone: 'accent' },
  overlay: { surfaceClass: 'bg-scrim', tone: 'text' },
} satisfies Record<string, { surfaceClass: string; tone: Tone }>;

interface ChipProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  iconTone?: Tone;
  trailingIcon?: IconName;
  onPress?(): void;
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'switch';
  /** For the roles `radio` and `switch`. */
  isChecked?: boolean;
}

export function Chip({
  label,
  variant = 'neutral',
  icon,
  iconTone,
  trailingIcon,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  isChecked,
}: ChipProps): ReactElement {
  const { surfaceClass, tone } = VARIANTS[variant];
  const content = (
    <View
      className={clsx(
        'min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full px-3.5',
        surfaceClass,
      )}
    >
      {icon && <Icon name={icon} size={17} tone={iconTone ?? tone} />}
      <Text variant="metaStrong" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={17} tone={tone} />}
    </View>
  );
  if (!onPress) return content;

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className="min-h-11 max-w-full shrink justify-center active:opacity-70"
    >
      {content}
    </Pressable>
  );
}
