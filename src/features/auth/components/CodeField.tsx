import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@samesky/contract';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../../shared/components/Field';
import { Text } from '../../../shared/components/Text';
import { TextInput } from '../../../shared/components/TextInput';
import { extractCode } from '../emailCode';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChangeCode(code: string): void;
  onSubmit(): void;
}

/**
 * One real input lies over the digit cells, so that paste, autofill and screen readers work as in
 * any field. It is almost transparent, because iOS sends no touches to a fully transparent view.
 * It has no `maxLength`, which would cut a pasted "123 456" short.
 */
export function CodeField({ code, error, onChangeCode, onSubmit }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClass(index: number): string {
    if (isFocused && index === code.length) return 'border-primary';
    return error ? 'border-danger' : 'border-transparent';
  }

  return (
    <Field
      label={t('code.label')}
      hint={t('code.hint', { count: EMAIL_CODE_LIFETIME_MINUTES })}
      error={error}
    >
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'min-h-[60px] flex-1 items-center justify-center rounded-cover border bg-control',
                getBorderClass(index),
              )}
            >
              <Text variant="headline" maxFontSizeMultiplier={1.5}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('code.label')}
          value={code}
          onChangeText={text => onChangeCode(extractCode(text))}
          onSubmitEditing={() => onSubmit()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          className="absolute inset-0 opacity-[0.015]"
        />
      </View>
    </Field>
  );
}
