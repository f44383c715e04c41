import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type AccessibilityActionEvent } from 'react-native';

import type { ActionsTriggerProps } from '../../../shared/shell/ShellContext';
import { ActionsTrigger } from '../../../shared/shell/shellInput';
import { useConversation } from '../hooks/useConversation';
import { useOpenLink } from '../hooks/useOpenLink';
import { splitLinks } from '../layout/splitLinks';
import { isStoredMessage, type ListedMessage } from '../store/outboxEntry';

const LONG_PRESS_DELAY_MS = 300;

interface MessagePressableProps {
  message: ListedMessage;
  triggerPlacement: ActionsTriggerProps['placement'];
  className: string;
  children: ReactNode;
}

/**
 * All pointer input on a message: a tap opens its photo, and a long press opens its actions.
 * It has no button role, because its text can contain links.
 */
export function MessagePressable({
  message,
  triggerPlacement,
  className,
  children,
}: MessagePressableProps): ReactElement {
  const { t } = useTranslation('messages');
  const { openActions, openImage } = useConversation();
  const openLink = useOpenLink();

  // A screen reader treats the message as one element, so each link is offered as an action.
  const linkActions = splitLinks(message.text ?? '').flatMap(({ text, url }) =>
    url ? { name: url, label: t('actions.openLink', { link: text }) } : [],
  );

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'longpress') openActions(message);
    else openLink(nativeEvent.actionName);
  }

  function handlePress(): void {
    if (!isStoredMessage(message)) openActions(message);
    else if (message.image) openImage(message.image.url);
  }

  return (
    <Pressable
      testID="message"
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={handlePress}
      onLongPress={() => openActions(message)}
      accessibilityActions={[{ name: 'longpress', label: t('actions.open') }, ...linkActions]}
      onAccessibilityAction={handleAccessibilityAction}
      className={clsx('active:opacity-80', className)}
    >
      {children}
      <ActionsTrigger
        accessibilityLabel={t('actions.open')}
        placement={triggerPlacement}
        onOpen={() => openActions(message)}
      />
    </Pressable>
  );
}
