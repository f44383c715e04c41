import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../shared/components/Text';
import { useAdminHandover, type Handover } from '../hooks/useAdminHandover';
import { MemberList } from './MemberList';

export function SuccessorPicker({
  chatId,
  handover,
}: {
  chatId: string;
  handover: Handover;
}): ReactElement {
  const { t } = useTranslation('chats');
  const requestHandover = useAdminHandover(chatId, handover);
  return (
    <>
      <Text tone="muted" className="px-5 pb-4 pt-1">
        {t('handover.intro')}
      </Text>
      <MemberList
        chatId={chatId}
        canSelectSelf={false}
        onSelect={member => requestHandover(member.user)}
      />
    </>
  );
}
