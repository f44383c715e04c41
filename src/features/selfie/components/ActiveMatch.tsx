import type { SelfieMatch } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { RemoteImage } from '../../../shared/components/RemoteImage';
import { Text } from '../../../shared/components/Text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useLeaveSelfieChat } from '../hooks/useSelfieActions';
import { SelfieLayout } from './SelfieLayout';

/** Going back from the room does not end a match, so the tab leads into it again. */
export function ActiveMatch({ match: { chatId, partner } }: { match: SelfieMatch }): ReactElement {
  const { t } = useTranslation('selfie');
  const navigation = useAppNavigation();
  const { mutate: endMatch, isPending } = useLeaveSelfieChat();

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('match.endTitle'),
      message: t('match.endMessage'),
      confirmLabel: t('match.end'),
      isDestructive: true,
    });
    if (isConfirmed) endMatch();
  }

  return (
    <SelfieLayout
      actions={
        <>
          <Button
            label={t('match.end')}
            variant="secondary"
            isLoading={isPending}
            className="shrink grow"
            onPress={confirmEnd}
          />
          <Button
            label={t('match.open')}
            className="shrink grow"
            onPress={() => navigation.navigate('SelfieRoom', { chatId })}
          />
        </>
      }
    >
      <RemoteImage
        accessible
        aria-label={t('partnerSelfie', { username: partner.username })}
        url={partner.selfieUrl}
        className="h-56 w-44 rounded-sheet bg-raised"
      />
      <Text role="heading" variant="section" className="mt-3 text-center">
        {t('match.title', { username: partner.username })}
      </Text>
    </SelfieLayout>
  );
}
