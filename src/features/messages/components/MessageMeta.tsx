import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '../../../shared/components/Icon';
import { MAX_FONT_SCALE, Text, type Tone } from '../../../shared/components/Text';
import { useTimeFormatter } from '../../../shared/format/timeFormatter';
import { isSending, type ListedMessage } from '../store/outboxEntry';

const ICON_SIZE = 13;
const ICON_GAP = 4;
const TEXT_GAP = 8;
/** An upper bound on the average glyph width of a time in the caption font. */
const CHARACTER_WIDTH = 6.6;

interface Meta {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** The time of a message, or its delivery status until the server has it. */
export function useMessageMeta(message: ListedMessage, isOwn: boolean): Meta {
  const { t } = useTranslation('messages');
  const { formatTime } = useTimeFormatter();
  if (message.status === 'failed') {
    const failureLabel = t(message.parentId ? 'status.replyFailed' : 'status.failed');
    return { label: failureLabel, tone: 'danger', icon: 'error' };
  }
  if (isSending(message)) return { label: t('status.sending'), tone: 'primary', icon: 'schedule' };
  const label = formatTime(message.createdAt);
  return isOwn ? { label, tone: 'primary', icon: 'check' } : { label, tone: 'muted' };
}

export function MessageMeta({ label, tone, icon }: Meta): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={ICON_SIZE} tone={tone} />}
    </View>
  );
}

/** Reserves room for `MessageMeta` on the last line of a text, or wraps to a line of its own. */
export function MessageMetaSpacer({ label, icon }: Meta): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const iconWidth = icon ? ICON_GAP + ICON_SIZE : 0;
  const width = TEXT_GAP + label.length * CHARACTER_WIDTH * fontScale + iconWidth;
  return <View className="h-px" style={{ width }} />;
}
