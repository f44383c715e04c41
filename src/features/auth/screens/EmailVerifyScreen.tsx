import type { User } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { showToast } from '../../../shared/components/Toast';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useOptionalUser } from '../../../shared/session/useSession';
import { AddressStep, type EmailPurpose } from '../components/AddressStep';
import { CodeStep } from '../components/CodeStep';

function getPurpose(user: User | null): EmailPurpose {
  if (!user) return 'signIn';
  return user.email === null ? 'add' : 'change';
}

export function EmailVerifyScreen({ navigation }: ScreenProps<'EmailVerify'>): ReactElement {
  const { t } = useTranslation('auth');
  const purpose = getPurpose(useOptionalUser());
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  function handleVerified(): void {
    // Signing in replaces the whole navigator.
    if (purpose === 'signIn') return;
    showToast(t('email.saved'));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader />
      {isCodeSent ? (
        <CodeStep
          email={email}
          onChangeEmail={() => setIsCodeSent(false)}
          onVerified={handleVerified}
        />
      ) : (
        <AddressStep purpose={purpose} initialEmail={email} onCodeSent={handleCodeSent} />
      )}
    </Screen>
  );
}
