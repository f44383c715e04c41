import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useConversation } from '../hooks/useConversation';
import { isStoredMessage, type ListedMessage } from '../store/outboxEntry';

const LONG_PRESS_DELAY_MS = 300;

interface MessagePressableProps {
  message: ListedMessage;
  className: string;
  children: ReactNode;
}

/**
 * All pointer input on a message: a tap opens its photo, and a long press opens its actions.
 * It has no button role, because its text can contain links.
 */
export function MessagePressable({
  message,
  className,
  children,
}: MessagePressableProps): ReactElement {
  const { t } = useTranslation('messages');
  const { openActions, openImage } = useConversation();

  function handlePress(): void {
    if (!isStoredMessage(message)) openActions(message);
    else if (message.image) openImage(message.image.url);
  }

  return (
    <Pressable
      testID="message"
      disabled={message.status === 'deleted'}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={handlePress}
      onLongPress={() => openActions(message)}
      accessibilityActions={[{ name: 'longpress', label: t('actions.open') }]}
      onAccessibilityAction={() => openActions(message)}
      className={clsx('active:opacity-80', className)}
    >
      {children}
    </Pressable>
  );
}
