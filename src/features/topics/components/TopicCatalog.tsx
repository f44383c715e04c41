import { getBroadLabel, TOPIC_CATEGORIES, TOPICS, type TopicCategory } from '@samesky/contract';
import { difference } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Cover } from '../../../shared/components/Cover';
import { Icon } from '../../../shared/components/Icon';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { Text } from '../../../shared/components/Text';
import { getTopicIcon } from '../../../shared/theme/appearance';
import { AddableTopicChip } from './TopicChips';

interface ChipListProps {
  labels: string[];
  onSelect(label: string): void;
}

function ChipList({ labels, onSelect }: ChipListProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-2 pb-2">
      {labels.map(label => (
        <AddableTopicChip key={label} label={label} icon={getTopicIcon(label)} onAdd={onSelect} />
      ))}
    </View>
  );
}

interface CategorySectionProps {
  category: TopicCategory;
  selectedLabels: string[];
  onSelect(label: string): void;
}

function CategorySection({
  category,
  selectedLabels,
  onSelect,
}: CategorySectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const broadLabel = getBroadLabel(category);
  const labels = TOPICS.filter(topic => topic.category === category).map(topic => topic.label);
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <Cover kind="chat" labels={[broadLabel]} size={40} />
        <Text variant="row" className="flex-1">
          {upperFirst(broadLabel)}
        </Text>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} tone="muted" />
      </Pressable>
      {isExpanded && <ChipList labels={difference(labels, selectedLabels)} onSelect={onSelect} />}
    </View>
  );
}

interface TopicCatalogProps {
  selectedLabels: string[];
  suggestedLabels: string[];
  onSelect(label: string): void;
}

/** What the picker shows until the user types. */
export function TopicCatalog({
  selectedLabels,
  suggestedLabels,
  onSelect,
}: TopicCatalogProps): ReactElement {
  const { t } = useTranslation('topics');
  return (
    <>
      {suggestedLabels.length > 0 && (
        <>
          <SectionTitle title={t('picker.suggested')} />
          <ChipList labels={suggestedLabels} onSelect={onSelect} />
        </>
      )}
      <SectionTitle title={t('picker.browse')} />
      {TOPIC_CATEGORIES.map(category => (
        <CategorySection
          key={category}
          category={category}
          selectedLabels={selectedLabels}
          onSelect={onSelect}
        />
      ))}
    </>
  );
}
