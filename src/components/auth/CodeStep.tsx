import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSignInFailure, type SignInFailure, useRequestCode, useSignIn } from '@/hooks/useAuth';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { InlineError } from '../common/InlineError';
import { Row } from '../common/Row';
import { useBackButton } from '../overlay/useBackButton';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { StepIntroduction } from './StepIntroduction';
import { useResendCountdown } from './useResendCountdown';

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<SignInFailure | 'incomplete_code' | null>(null);
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useResendCountdown(sentAtMs);
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  useBackButton(onChangeEmail);
  const showFailure = (error: Error): void => setFailure(getSignInFailure(error));

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < CODE_LENGTH) {
      setFailure('incomplete_code');
    } else if (!signIn.isPending) {
      signIn.mutate({ email, code: submittedCode }, { onError: showFailure });
    }
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setFailure(null);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      submitCode(nextCode);
    }
  }

  function resendCode(): void {
    changeCode('');
    requestCode.mutate(email, { onSuccess: () => setSentAtMs(Date.now()), onError: showFailure });
  }

  return (
    <>
      <StepIntroduction title={t('auth.codeTitle')}>
        {t('auth.codeMessageStart')}
        <AppText weight="semibold" color="secondaryText">
          {email}
        </AppText>
        {t('auth.codeMessageEnd')}
      </StepIntroduction>
      <CodeInput code={code} isInvalid={failure !== null} onChange={changeCode} />
      <InlineError message={failure && t(`auth.failures.${failure}`)} />
      <Button
        label={t('auth.signIn')}
        isLoading={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      <Row isSpread canWrap>
        <Button label={t('auth.changeEmail')} variant="plain" onPress={onChangeEmail} />
        {remainingSeconds > 0 ? (
          <AppText color="mutedText">{t('auth.resendIn', { seconds: remainingSeconds })}</AppText>
        ) : (
          <Button
            label={t('auth.resend')}
            variant="plain"
            isLoading={requestCode.isPending}
            onPress={resendCode}
          />
        )}
      </Row>
    </>
  );
}
