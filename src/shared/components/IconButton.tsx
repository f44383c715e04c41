import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { gradients, type ColorName } from '../theme/tokens';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';

const VARIANT_CLASSES = {
  plain: 'bg-transparent',
  filled: 'bg-control',
  overlay: 'bg-scrim',
  primary: 'bg-primary',
};

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  tone = 'text',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center overflow-hidden rounded-full active:opacity-60',
        VARIANT_CLASSES[variant],
        isDisabled && 'opacity-40',
      )}
    >
      {variant === 'primary' && <Gradient colors={gradients.primary} direction="diagonal" />}
      <Icon name={icon} tone={variant === 'primary' ? 'onPrimary' : tone} />
    </Pressable>
  );
}
