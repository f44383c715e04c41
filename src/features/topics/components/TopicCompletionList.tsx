import { findTopic, foldLabel, normalizeLabel } from '@samesky/contract';
import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Cover } from '../../../shared/components/Cover';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { Text } from '../../../shared/components/Text';
import { useTopicCompletions } from '../hooks/useTopicCompletions';

interface TopicCompletionListProps {
  /** Typed text that is a valid label. */
  text: string;
  selectedLabels: string[];
  onSelect(label: string): void;
}

/** The typed label is always the first row, so that no row moves when completions arrive. */
export function TopicCompletionList({
  text,
  selectedLabels,
  onSelect,
}: TopicCompletionListProps): ReactElement {
  const { t } = useTranslation('topics');
  const foldedText = foldLabel(text);
  const typedLabel = normalizeLabel(text);
  const { data: completions = [], isError } = useTopicCompletions(foldedText);

  function getSubtitle(label: string): string | undefined {
    if (selectedLabels.includes(label)) return t('picker.alreadyAdded');
    if (label !== typedLabel) return undefined;
    if (label !== foldedText) return t('picker.synonym', { text: foldedText });
    return findTopic(label) || completions.includes(label) ? undefined : t('picker.ownTopic');
  }

  return (
    <>
      {uniq([typedLabel, ...completions]).map(label => {
        const isSelected = selectedLabels.includes(label);
        return (
          <ListRow
            key={label}
            leading={<Cover kind="chat" labels={[label]} size={40} />}
            title={label}
            subtitle={getSubtitle(label)}
            trailing={isSelected && <Icon name="check" tone="accent" />}
            onPress={isSelected ? undefined : () => onSelect(label)}
          />
        );
      })}
      {isError && (
        <Text role="alert" variant="meta" tone="muted" className="py-2">
          {t('picker.completionFailed')}
        </Text>
      )}
    </>
  );
}
