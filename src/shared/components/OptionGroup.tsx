import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';

interface OptionGroupProps<Value extends string> {
  label: string;
  options: { value: Value; title: string; description: string; icon: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

export function OptionGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="gap-1 rounded-card bg-card p-1">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.title}
              aria-checked={isSelected}
              accessibilityHint={option.description}
              onPress={() => onChange(option.value)}
              className={clsx(
                'flex-row items-center gap-3.5 rounded-cover p-3 active:opacity-70',
                isSelected && 'bg-primarySurface',
              )}
            >
              <Icon name={option.icon} tone={isSelected ? 'primary' : 'muted'} />
              <RowText title={option.title} description={option.description} />
              <Icon
                name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
                tone={isSelected ? 'primary' : 'muted'}
              />
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
