import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { colors, gradients } from '../theme/tokens';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';

const VARIANTS = {
  primary: { surfaceClass: 'bg-primary', tone: 'onPrimary' },
  secondary: { surfaceClass: 'bg-control', tone: 'text' },
  raised: { surfaceClass: 'bg-raised', tone: 'text' },
  danger: { surfaceClass: 'bg-dangerSurface', tone: 'danger' },
  plain: { surfaceClass: 'bg-transparent', tone: 'primary' },
} satisfies Record<string, { surfaceClass: string; tone: Tone }>;

const SIZE_CLASSES = {
  small: 'min-h-[38px] px-4',
  medium: 'min-h-11 px-6',
  large: 'min-h-[54px] px-6',
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a label that is ambiguous on its own, such as "Join" in a list. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { surfaceClass, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx('min-h-11 justify-center active:opacity-70', className)}
    >
      <View
        className={clsx(
          'flex-row items-center justify-center gap-2 overflow-hidden rounded-full py-1',
          surfaceClass,
          SIZE_CLASSES[size],
          isDisabled && 'opacity-40',
        )}
      >
        {variant === 'primary' && <Gradient colors={gradients.primary} direction="diagonal" />}
        {isLoading && (
          <ActivityIndicator aria-hidden color={colors[tone]} className="absolute inset-0" />
        )}
        {/* A change of opacity re-parents the children of a collapsable view. On Android that
            crashes if the screen is closing, as a form's screen is when its request ends. */}
        <View
          collapsable={false}
          className={clsx('shrink flex-row items-center gap-2', isLoading && 'opacity-0')}
        >
          {icon && <Icon name={icon} size={20} tone={tone} />}
          <Text variant="bodyStrong" tone={tone} className="shrink text-center">
            {label}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
