import type { SelfiePartner } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { openReportSheet } from '../../moderation';
import { EndedMatch } from '../components/EndedMatch';
import { PartnerHeader } from '../components/PartnerHeader';
import { SelfieConversation } from '../components/SelfieConversation';
import { useJoinQueue, useLeaveSelfieChat } from '../hooks/useSelfieActions';
import { useSelfieStatus } from '../hooks/useSelfieStatus';
import { useSelfieStore } from '../store/selfieStore';

export function SelfieRoomScreen({ navigation, route }: ScreenProps<'SelfieRoom'>): ReactElement {
  const { chatId } = route.params;
  const { t } = useTranslation('selfie');
  const statusQuery = useSelfieStatus();
  const photoUri = useSelfieStore(state => state.photoUri);
  const { joinWithSelfie } = useJoinQueue();
  const { mutate: endMatch, isPending, isSuccess } = useLeaveSelfieChat();
  const isLeaving = isPending || isSuccess;

  const status = statusQuery.data;
  const match = status?.kind === 'matched' && status.match.chatId === chatId ? status.match : null;
  // The partner is kept after the match ends, for the notice and for a report.
  const [partner, setPartner] = useState<SelfiePartner | null>(null);
  if (match && !partner) setPartner(match.partner);

  function openSelfieTab(): void {
    navigation.popTo('Tabs', { screen: 'Selfie' });
  }

  function findNextPartner(): void {
    if (photoUri) joinWithSelfie(photoUri);
    openSelfieTab();
  }

  function reportPartner({ id }: SelfiePartner): void {
    openReportSheet({ targetUserId: id, chatId }, openSelfieTab);
  }

  if (partner && (match || isLeaving)) {
    return (
      <Screen>
        <PartnerHeader
          partner={partner}
          isLeaving={isLeaving}
          onNext={() => endMatch(undefined, { onSuccess: findNextPartner })}
          onReport={() => reportPartner(partner)}
        />
        {match && <SelfieConversation chatId={chatId} />}
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <QueryView query={statusQuery}>
        {() => (
          <EndedMatch partner={partner} onFindNext={findNextPartner} onReport={reportPartner} />
        )}
      </QueryView>
    </Screen>
  );
}
