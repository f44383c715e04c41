import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PolicyPage } from '../components/PolicyPage';

const SECTIONS = [
  { key: 'account', icon: 'person' },
  { key: 'captures', icon: 'photo-camera' },
  { key: 'location', icon: 'near-me' },
  { key: 'messages', icon: 'forum' },
  { key: 'selfies', icon: 'face' },
  { key: 'reports', icon: 'flag' },
  { key: 'crashes', icon: 'build' },
  { key: 'deletion', icon: 'delete' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('moderation', { keyPrefix: 'privacy' });
  const sections = SECTIONS.map(({ key, icon }) => ({
    icon,
    title: t(`${key}.title`),
    text: t(`${key}.text`),
  }));
  return <PolicyPage title={t('title')} introduction={t('introduction')} sections={sections} />;
}
