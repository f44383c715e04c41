import { without } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../shared/components/Chip';
import { Field } from '../../../shared/components/Field';
import { RemovableTopicChip } from './TopicChips';
import { TopicPicker } from './TopicPicker';

interface TopicFieldProps {
  label: string;
  labels: string[];
  maxCount: number;
  onChange(labels: string[]): void;
  hint?: string;
  error?: string;
}

/** A labelled form control: removable chips, and the topic picker with autocomplete. */
export function TopicField({
  label,
  labels,
  maxCount,
  onChange,
  hint,
  error,
}: TopicFieldProps): ReactElement {
  const { t } = useTranslation('topics');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View className="flex-row flex-wrap gap-x-2">
        {labels.map(topicLabel => (
          <RemovableTopicChip
            key={topicLabel}
            label={topicLabel}
            onRemove={() => onChange(without(labels, topicLabel))}
          />
        ))}
        {labels.length < maxCount && (
          <Chip icon="add" label={t('addTopic')} onPress={() => setIsPickerOpen(true)} />
        )}
      </View>
      {isPickerOpen && (
        <TopicPicker
          selectedLabels={labels}
          onSelect={topicLabel => onChange([...labels, topicLabel])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
