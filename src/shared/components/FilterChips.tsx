import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';

interface FilterChipsProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('filterLabel')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 pb-2"
      >
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            variant={option.value === value ? 'selected' : 'neutral'}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
