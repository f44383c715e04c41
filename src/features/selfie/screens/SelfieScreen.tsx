import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../shared/components/Screen';
import { TabHeader } from '../../../shared/components/TabHeader';
import { useRemainingSeconds } from '../../../shared/hooks/useRemainingSeconds';
import { useCurrentUser } from '../../../shared/session/useSession';
import { ActiveMatch } from '../components/ActiveMatch';
import { AdultConfirmation } from '../components/AdultConfirmation';
import { QueueExpiry } from '../components/QueueExpiry';
import { SelfieCamera } from '../components/SelfieCamera';
import { SelfieQueue } from '../components/SelfieQueue';
import { SelfieReview } from '../components/SelfieReview';
import { useSelfieStatus } from '../hooks/useSelfieStatus';
import { useSelfieStore } from '../store/selfieStore';

function SelfieStep(): ReactElement {
  const { adultConfirmed } = useCurrentUser();
  const { data: status } = useSelfieStatus();
  const { photoUri, isAwaitingMatch } = useSelfieStore();
  // The countdown also ends the wait of a device that is offline and gets no `selfie.expired`.
  const remainingSeconds = useRemainingSeconds(
    status?.kind === 'waiting' ? status.expiresAtMs : null,
  );

  if (!adultConfirmed) return <AdultConfirmation />;
  if (status?.kind === 'matched') return <ActiveMatch match={status.match} />;
  if (status?.kind === 'waiting' && remainingSeconds > 0) {
    return <SelfieQueue selfieUrl={status.selfieUrl} remainingSeconds={remainingSeconds} />;
  }
  if (isAwaitingMatch) return <QueueExpiry photoUri={photoUri} />;
  if (photoUri) return <SelfieReview photoUri={photoUri} />;
  return <SelfieCamera onPhoto={uri => useSelfieStore.setState({ photoUri: uri })} />;
}

export function SelfieScreen(): ReactElement {
  const { t } = useTranslation('selfie');
  return (
    <Screen>
      <TabHeader title={t('title')} />
      <SelfieStep />
    </Screen>
  );
}
