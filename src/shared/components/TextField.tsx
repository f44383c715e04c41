import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CharacterCounter } from './CharacterCounter';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  characterLimit?: number;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-primary' : 'border-transparent';
}

export function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  characterLimit,
  onBlur,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const counter = characterLimit ? (
    <CharacterCounter text={inputProps.value} limit={characterLimit} />
  ) : null;
  return (
    <Field label={label} hint={hint} error={error} accessory={counter}>
      <View
        className={clsx(
          'flex-row items-center gap-2 rounded-cover border bg-control px-4',
          getBorderClass(Boolean(error), isFocused),
        )}
      >
        {icon && <Icon name={icon} size={20} tone="muted" />}
        <TextInput
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx('py-3.5', inputProps.multiline ? 'min-h-28' : 'min-h-[52px]', className)}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
