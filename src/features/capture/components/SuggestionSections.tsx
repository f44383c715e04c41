import type { Suggestion } from '@samesky/contract';
import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Cover } from '../../../shared/components/Cover';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { Text } from '../../../shared/components/Text';
import { SuggestionRow } from '../../discover';

function Section({ title, items }: { title: string; items: Suggestion[] }): ReactElement {
  return (
    <View>
      <SectionTitle title={title} />
      <View className="gap-3">
        {items.map(suggestion => (
          <SuggestionRow key={suggestion.id} suggestion={suggestion} />
        ))}
      </View>
    </View>
  );
}

function NoMatchCard({ labels }: { labels: string[] }): ReactElement {
  const { t } = useTranslation('capture');
  return (
    <Card className="mt-3 items-center gap-1 px-5 py-6">
      <Cover kind="chat" labels={labels} />
      <Text role="heading" variant="section" className="mt-3 text-center">
        {t('suggestions.empty')}
      </Text>
      <Text tone="muted" className="max-w-72 text-center">
        {t(labels.length > 0 ? 'suggestions.emptyMessage' : 'suggestions.emptyWithoutTopicMessage')}
      </Text>
    </Card>
  );
}

interface SuggestionSectionsProps {
  suggestions: Suggestion[];
  labels: string[];
}

export function SuggestionSections({ suggestions, labels }: SuggestionSectionsProps): ReactElement {
  const { t } = useTranslation('capture');
  const [matches, nearby] = partition(suggestions, item => item.sharedLabels.length > 0);
  if (labels.length === 0 && nearby.length > 0) {
    return (
      <View className="px-5">
        <Section title={t('suggestions.nearbyOnly')} items={nearby} />
      </View>
    );
  }
  return (
    <View className="gap-3 px-5">
      {matches.length > 0 ? (
        <Section title={t('suggestions.matches')} items={matches} />
      ) : (
        <NoMatchCard labels={labels} />
      )}
      {nearby.length > 0 && <Section title={t('suggestions.nearby')} items={nearby} />}
    </View>
  );
}
