import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../src/shared/components/EmptyState';
import { Screen } from '../../src/shared/components/Screen';
import { WIDE_PANE } from './arrangePanes';
import { PaneFrame } from './PaneFrame';

/** Lies beside the list while no conversation is open. */
export function EmptyPane(): ReactElement {
  const { t } = useTranslation('web');
  return (
    <PaneFrame placement={{ area: 'main', isVisible: true, pane: WIDE_PANE }}>
      <Screen>
        <EmptyState icon="forum" title={t('emptyPane.title')} message={t('emptyPane.message')} />
      </Screen>
    </PaneFrame>
  );
}
