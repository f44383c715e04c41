import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextInput } from '../../../shared/components/TextInput';

interface ComposerInputProps {
  text: string;
  placeholder: string;
  onChangeText(text: string): void;
}

/** Grows with its text up to about six lines, then scrolls. */
export function ComposerInput({
  text,
  placeholder,
  onChangeText,
}: ComposerInputProps): ReactElement {
  return (
    <View className="min-h-11 flex-1 flex-row items-center rounded-[22px] bg-control">
      <TextInput
        multiline
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={onChangeText}
        className="max-h-36 rounded-[22px] px-4 py-3"
      />
    </View>
  );
}
