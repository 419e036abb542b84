import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSignInFailure, useRequestCode, useSignIn } from '@/hooks/useAuth';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { InlineError } from '../common/InlineError';
import { Row } from '../common/Row';
import { useBackButton } from '../overlay/useBackButton';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { StepIntroduction } from './StepIntroduction';

const RESEND_DELAY_SECONDS = 45;

/** Counts by the clock, because timers pause while the user is in their mail app. */
function useResendCountdown(sentAtMs: number): number {
  const [nowMs, setNowMs] = useState(sentAtMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const elapsedSeconds = Math.round(Math.max(0, nowMs - sentAtMs) / 1000);
  return Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds);
}

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useResendCountdown(sentAtMs);
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  useBackButton(onChangeEmail);
  const showFailure = (error: Error): void =>
    setErrorMessage(t(`auth.failures.${getSignInFailure(error)}`));

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < CODE_LENGTH) {
      setErrorMessage(t('auth.codeIncomplete'));
    } else if (!signIn.isPending) {
      signIn.mutate({ email, code: submittedCode }, { onError: showFailure });
    }
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setErrorMessage(null);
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
      <CodeInput code={code} isInvalid={errorMessage !== null} onChange={changeCode} />
      <InlineError message={errorMessage} />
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
