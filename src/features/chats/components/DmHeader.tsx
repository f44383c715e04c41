import type { Chat, PublicUser } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../shared/components/ActionRow';
import { Avatar } from '../../../shared/components/Avatar';
import { IconButton } from '../../../shared/components/IconButton';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Sheet } from '../../../shared/components/Sheet';
import { openUserSheet } from '../../profile';
import { MuteRow } from './MuteRow';

export function DmHeader({ chat, partner }: { chat: Chat; partner: PublicUser }): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openPartnerSheet(): void {
    setIsSheetOpen(false);
    openUserSheet(partner, chat.id);
  }

  return (
    <>
      <ScreenHeader
        title={partner.username}
        subtitle={t('chat.direct')}
        leading={<Avatar user={partner} size={42} />}
        onTitlePress={openPartnerSheet}
        actions={
          <IconButton
            icon="more-horiz"
            accessibilityLabel={t('common:options')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <Sheet title={partner.username} onClose={() => setIsSheetOpen(false)}>
          <MuteRow chat={chat} />
          <ActionRow
            icon="person"
            title={t('chat.partner')}
            opensScreen
            onPress={openPartnerSheet}
          />
        </Sheet>
      )}
    </>
  );
}
