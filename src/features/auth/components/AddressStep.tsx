import { emailSchema } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { TextField } from '../../../shared/components/TextField';
import { FormLayout } from '../../../shared/forms/FormLayout';
import { getCodeErrorText } from '../emailCode';
import { useCodeRequest } from '../hooks/useEmailCode';

export type EmailPurpose = 'signIn' | 'add' | 'change';

interface AddressStepProps {
  purpose: EmailPurpose;
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function AddressStep({ purpose, initialEmail, onCodeSent }: AddressStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const [input, setInput] = useState(initialEmail);
  const [errorText, setErrorText] = useState<string>();
  const codeRequest = useCodeRequest();

  function handleChangeText(text: string): void {
    setInput(text);
    setErrorText(undefined);
  }

  function submitAddress(): void {
    const { data: email } = emailSchema.safeParse(input);
    setErrorText(email ? undefined : t('email.invalid'));
    if (!email || codeRequest.isPending) return;
    codeRequest.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: error => setErrorText(getCodeErrorText(error)),
    });
  }

  return (
    <FormLayout
      footer={
        <Button
          label={t('email.submit')}
          isDisabled={input.trim() === ''}
          isLoading={codeRequest.isPending}
          onPress={submitAddress}
        />
      }
    >
      <View className="gap-2">
        <Text role="heading" variant="title">
          {t(`email.${purpose}.title`)}
        </Text>
        <Text tone="muted">{t(`email.${purpose}.message`)}</Text>
      </View>
      <TextField
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        icon="mail-outline"
        value={input}
        onChangeText={handleChangeText}
        onSubmitEditing={submitAddress}
        hint={t(`email.${purpose}.hint`)}
        error={errorText}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
    </FormLayout>
  );
}
