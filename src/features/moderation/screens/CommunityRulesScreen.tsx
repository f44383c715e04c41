import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PolicyPage } from '../components/PolicyPage';

const SECTIONS = [
  { key: 'respect', icon: 'favorite' },
  { key: 'explicit', icon: 'no-adult-content' },
  { key: 'children', icon: 'child-care' },
  { key: 'privacy', icon: 'lock' },
  { key: 'honesty', icon: 'verified' },
  { key: 'enforcement', icon: 'flag' },
] as const;

export function CommunityRulesScreen(): ReactElement {
  const { t } = useTranslation('moderation', { keyPrefix: 'rules' });
  const sections = SECTIONS.map(({ key, icon }) => ({
    icon,
    title: t(`${key}.title`),
    text: t(`${key}.text`),
  }));
  return <PolicyPage title={t('title')} introduction={t('introduction')} sections={sections} />;
}
