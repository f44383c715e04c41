import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../shared/components/ActionRow';
import { IconButton } from '../../../shared/components/IconButton';
import { Sheet } from '../../../shared/components/Sheet';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';

/** The "+" of the Chats tab, which offers a new chat or a new channel. */
export function CreateButton(): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openEditor(routeName: 'ChatEditor' | 'ChannelEditor'): void {
    setIsSheetOpen(false);
    navigation.navigate(routeName);
  }

  return (
    <>
      <IconButton
        icon="add"
        variant="filled"
        accessibilityLabel={t('list.create')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('create.title')} onClose={() => setIsSheetOpen(false)}>
          <ActionRow
            icon="forum"
            title={t('create.chat')}
            description={t('create.chatDescription')}
            opensScreen
            onPress={() => openEditor('ChatEditor')}
          />
          <ActionRow
            icon="campaign"
            title={t('create.channel')}
            description={t('create.channelDescription')}
            opensScreen
            onPress={() => openEditor('ChannelEditor')}
          />
        </Sheet>
      )}
    </>
  );
}
