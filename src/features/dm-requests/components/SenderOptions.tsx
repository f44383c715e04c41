import type { PublicUser } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../shared/components/ActionRow';
import { IconButton } from '../../../shared/components/IconButton';
import { Sheet } from '../../../shared/components/Sheet';
import { openReportSheet, useBlockActions } from '../../moderation';

/** A button that offers to block or report the sender of a request. */
export function SenderOptions({ sender }: { sender: PublicUser }): ReactElement {
  const { t } = useTranslation('dmRequests');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { blockUser } = useBlockActions(sender);

  function blockSender(): void {
    setIsSheetOpen(false);
    void blockUser();
  }

  function reportSender(): void {
    setIsSheetOpen(false);
    openReportSheet({ targetUserId: sender.id });
  }

  return (
    <>
      <IconButton
        icon="more-horiz"
        tone="muted"
        accessibilityLabel={t('optionsLabel', { username: sender.username })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={sender.username} onClose={() => setIsSheetOpen(false)}>
          <ActionRow icon="block" title={t('block')} isDestructive onPress={blockSender} />
          <ActionRow icon="flag" title={t('report')} isDestructive onPress={reportSender} />
        </Sheet>
      )}
    </>
  );
}
