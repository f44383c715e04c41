import type { Suggestion } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelRow } from './ChannelRow';
import { ChatRow } from './ChatRow';

/** A card with the cover, name, count, distance and activity, and Join, Follow or Open. */
export function SuggestionRow({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const { t } = useTranslation('discover');
  const { type, topicLabels, memberCount, isActive } = suggestion;

  if (type === null) {
    const tag = topicLabels[0] ?? null;
    const channel = { ...suggestion, tag, followerCount: memberCount };
    return <ChannelRow channel={channel} footerText={t('row.channel')} />;
  }
  return (
    <ChatRow chat={{ ...suggestion, type }} activityText={isActive ? t('row.activeNow') : null} />
  );
}
