import type { SelfiePartner } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';

interface EndedMatchProps {
  /** Null if the match had ended before the screen opened. */
  partner: SelfiePartner | null;
  onFindNext(): void;
  onReport(partner: SelfiePartner): void;
}

/** It still offers Report, so that leaving first does not protect an abuser. */
export function EndedMatch({ partner, onFindNext, onReport }: EndedMatchProps): ReactElement {
  const { t } = useTranslation('selfie');
  return (
    <ScrollView contentContainerClassName="grow pb-16">
      <EmptyState
        icon="person-off"
        title={t('room.ended')}
        message={
          partner ? t('room.partnerLeft', { username: partner.username }) : t('room.deleted')
        }
      >
        <Button label={t('findSomeone')} onPress={onFindNext} />
        {partner && (
          <Button
            label={t('room.reportUser', { username: partner.username })}
            variant="plain"
            onPress={() => onReport(partner)}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}
