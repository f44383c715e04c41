import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';

interface ActionRowProps {
  icon: IconName;
  title: string;
  description?: string;
  onPress(): void;
  isDestructive?: boolean;
  /** Shows a chevron, for a row that opens a screen. */
  opensScreen?: boolean;
  trailing?: ReactNode;
}

/** One action in a `Card` or a `Sheet`. */
export function ActionRow({
  icon,
  title,
  description,
  onPress,
  isDestructive,
  opensScreen,
  trailing,
}: ActionRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-3.5 rounded-cover px-4 py-2.5 active:bg-pressed"
    >
      <Icon name={icon} size={22} tone={isDestructive ? 'danger' : 'primary'} />
      <RowText title={title} description={description} tone={isDestructive ? 'danger' : 'text'} />
      {trailing}
      {opensScreen && <Icon name="chevron-right" tone="muted" />}
    </Pressable>
  );
}
