import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { getErrorText } from '../../../shared/api/apiError';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import { TextField } from '../../../shared/components/TextField';
import { FormLayout } from '../../../shared/forms/FormLayout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { colors } from '../../../shared/theme/tokens';
import { useCreateAccount } from '../hooks/useCreateAccount';
import { useUsernameStatus } from '../hooks/useUsernameStatus';

export function UsernameScreen({ navigation }: ScreenProps<'Username'>): ReactElement {
  const { t } = useTranslation(['auth', 'errors']);
  const [input, setInput] = useState('');
  const username = input.trim().toLowerCase();
  const status = useUsernameStatus(input);
  const accountCreation = useCreateAccount();
  const canSubmit = status === 'available' || status === 'checking' || status === 'unknown';

  function getFieldError(): string | undefined {
    if (accountCreation.error) return getErrorText(accountCreation.error);
    if (status === 'invalid') return t('username.invalid');
    if (status === 'reserved') return t('errors:USERNAME_RESERVED');
    if (status === 'abusive') return t('errors:ABUSIVE_TEXT');
    if (status === 'taken') return t('errors:USERNAME_TAKEN');
    return undefined;
  }

  function handleChangeText(text: string): void {
    setInput(text);
    if (accountCreation.isError) accountCreation.reset();
  }

  function submitUsername(): void {
    if (canSubmit && !accountCreation.isPending) accountCreation.mutate({ username });
  }

  return (
    <Screen>
      <ScreenHeader />
      <FormLayout
        footer={
          <Button
            label={t('username.submit')}
            isDisabled={!canSubmit}
            isLoading={accountCreation.isPending}
            onPress={submitUsername}
          />
        }
      >
        <View className="gap-2">
          <Text role="heading" variant="title">
            {t('username.title')}
          </Text>
          <Text tone="muted">{t('username.message')}</Text>
        </View>
        <TextField
          label={t('username.label')}
          placeholder={t('username.placeholder')}
          icon="alternate-email"
          value={input}
          onChangeText={handleChangeText}
          onSubmitEditing={submitUsername}
          hint={status === 'available' ? t('username.available', { username }) : t('username.hint')}
          error={getFieldError()}
          trailing={
            <>
              {status === 'checking' && (
                <ActivityIndicator aria-label={t('username.checking')} color={colors.muted} />
              )}
              {status === 'available' && !accountCreation.isError && (
                <Icon name="check-circle" tone="primary" />
              )}
            </>
          }
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
        />
        <View className="items-center">
          <Text variant="meta" tone="muted" className="text-center">
            {t('username.agreement')}
          </Text>
          <View className="flex-row flex-wrap justify-center">
            <Button
              label={t('username.rules')}
              variant="plain"
              size="small"
              onPress={() => navigation.navigate('CommunityRules')}
            />
            <Button
              label={t('username.privacy')}
              variant="plain"
              size="small"
              onPress={() => navigation.navigate('Privacy')}
            />
          </View>
        </View>
      </FormLayout>
    </Screen>
  );
}
