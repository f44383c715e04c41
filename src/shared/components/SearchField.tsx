import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  value: string;
  placeholder: string;
  onChangeText(text: string): void;
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 rounded-full bg-control pl-4 pr-1">
      <Icon name="search" tone="muted" />
      <TextInput
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          tone="muted"
          accessibilityLabel={t('clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
