import { EMAIL_CODE_LENGTH } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isTransientError } from '../../../shared/api/apiError';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { showToast } from '../../../shared/components/Toast';
import { FormLayout } from '../../../shared/forms/FormLayout';
import { useRemainingSeconds } from '../../../shared/hooks/useRemainingSeconds';
import { getCodeErrorText } from '../emailCode';
import { useCodeRequest, useCodeVerification } from '../hooks/useEmailCode';
import { CodeField } from './CodeField';

const RESEND_DELAY_MS = 30_000;

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
  onVerified(): void;
}

export function CodeStep({ email, onChangeEmail, onVerified }: CodeStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const [sentAtMs, setSentAtMs] = useState(() => Date.now());
  const remainingSeconds = useRemainingSeconds(sentAtMs + RESEND_DELAY_MS);
  const codeRequest = useCodeRequest();
  const verification = useCodeVerification(email);

  function submitCode(enteredCode: string): void {
    if (enteredCode.length < EMAIL_CODE_LENGTH || verification.isPending) return;
    verification.mutate(enteredCode, {
      onSuccess: onVerified,
      onError(error) {
        setErrorText(getCodeErrorText(error));
        // A refused code makes room for the next one. After a network failure it stays for a retry.
        if (!isTransientError(error)) setCode('');
      },
    });
  }

  function handleChangeCode(enteredCode: string): void {
    if (enteredCode === code) return;
    setCode(enteredCode);
    setErrorText(undefined);
    submitCode(enteredCode);
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess() {
        setCode('');
        setErrorText(undefined);
        setSentAtMs(Date.now());
        showToast(t('code.resent'));
      },
      onError: error => setErrorText(getCodeErrorText(error)),
    });
  }

  return (
    <FormLayout
      footer={
        <Button
          label={t('code.submit')}
          isDisabled={code.length < EMAIL_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <View>
        <Text role="heading" variant="title" className="mb-2">
          {t('code.title')}
        </Text>
        <Text tone="muted">{t('code.message')}</Text>
        <Text variant="bodyStrong">{email}</Text>
      </View>
      <CodeField
        code={code}
        error={errorText}
        onChangeCode={handleChangeCode}
        onSubmit={() => submitCode(code)}
      />
      <View className="-mx-3 -mt-3 flex-row flex-wrap items-center justify-between">
        {remainingSeconds > 0 ? (
          <Text tone="muted" className="px-4">
            {t('code.resendCountdown', { count: remainingSeconds })}
          </Text>
        ) : (
          <Button
            label={t('code.resend')}
            variant="plain"
            size="small"
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
        )}
        <Button
          label={t('code.changeEmail')}
          variant="plain"
          size="small"
          onPress={onChangeEmail}
        />
      </View>
    </FormLayout>
  );
}
