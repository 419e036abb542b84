import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSignInFailure, useRequestCode } from '@/hooks/useAuth';
import { Button } from '../common/Button';
import { InlineError } from '../common/InlineError';
import { TextField } from '../common/TextField';
import { StepIntroduction } from './StepIntroduction';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const [email, setEmail] = useState(initialEmail);
  const requestCode = useRequestCode();
  const failure = requestCode.error && getSignInFailure(requestCode.error);
  const errorMessage = failure && t(`auth.failures.${failure}`);
  const isEmailInvalid = failure === 'invalid_request';
  const submitEmail = (): void =>
    requestCode.mutate(email, { onSuccess: () => onCodeSent(email.trim()) });

  return (
    <>
      <StepIntroduction title={t('auth.emailTitle')}>{t('auth.emailMessage')}</StepIntroduction>
      <TextField
        label={t('auth.emailLabel')}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={submitEmail}
        error={isEmailInvalid ? errorMessage : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {!isEmailInvalid && <InlineError message={errorMessage} />}
      <Button label={t('auth.sendCode')} isLoading={requestCode.isPending} onPress={submitEmail} />
    </>
  );
}
