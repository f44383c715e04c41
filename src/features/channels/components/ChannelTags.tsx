import type { Channel } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../shared/components/Chip';
import { getTopicIcon } from '../../../shared/theme/appearance';

/** Chips for a wrapping row. */
export function ChannelTags({ channel: { tag, privacy } }: { channel: Channel }): ReactElement {
  const { t } = useTranslation('channels');
  return (
    <>
      {tag !== null && <Chip label={tag} variant="topic" icon={getTopicIcon(tag)} />}
      {privacy === 'private' && <Chip label={t('channel.private')} icon="lock" />}
    </>
  );
}
