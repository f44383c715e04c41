import type { Capture } from '@samesky/contract';
import { upperFirst } from 'es-toolkit/string';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Cover } from '../../../shared/components/Cover';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { useTimeFormatter } from '../../../shared/format/timeFormatter';

interface CaptureRowProps {
  capture: Capture;
  onOpen(): void;
  onDelete(): void;
}

export function CaptureRow({ capture, onOpen, onDelete }: CaptureRowProps): ReactElement {
  const { t } = useTranslation('capture');
  const { formatDay, formatTime } = useTimeFormatter();
  const { labels, createdAt } = capture;
  const title = labels.length > 0 ? upperFirst(labels.join(', ')) : t('suggestions.noTopic');
  return (
    <ListRow
      leading={<Cover kind="chat" labels={labels} />}
      title={title}
      subtitle={t('recent.time', { day: formatDay(createdAt), time: formatTime(createdAt) })}
      onPress={onOpen}
      trailing={
        <IconButton
          icon="delete-outline"
          tone="muted"
          accessibilityLabel={t('recent.delete', { title })}
          onPress={onDelete}
        />
      }
    />
  );
}
