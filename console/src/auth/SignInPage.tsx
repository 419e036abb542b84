import { Button, Center, Group, Paper, Stack, Text, TextInput, Title } from '@mantine/core';
import { useForm } from '@mantine/form';
import { startSignInMutation, verifyConsoleCodeMutation } from '@rondel/api-client/queries';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, getProblem, showSuccessToast } from '@console/api/apiErrors';
import { Logo } from '@console/components/Logo';
import { setAuthSession } from './authSession';

export function SignInPage(): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<'email' | 'code'>('email');
  const form = useForm({ initialValues: { email: '', code: '' } });
  const showError = (error: unknown): void =>
    form.setFieldError(
      step,
      getProblem(error)?.code === 'invalid_request'
        ? t(`auth.invalid.${step}`)
        : describeError(error),
    );
  const requestCode = useMutation({
    ...startSignInMutation(),
    onSuccess: () => setStep('code'),
    onError: showError,
  });
  const verifyCode = useMutation({
    ...verifyConsoleCodeMutation(),
    onSuccess: setAuthSession,
    onError: showError,
  });

  const submitForm = form.onSubmit(({ email, code }) =>
    step === 'email'
      ? requestCode.mutate({ body: { email } })
      : verifyCode.mutate({ body: { email, code } }),
  );
  const resendCode = (): void =>
    requestCode.mutate(
      { body: { email: form.values.email } },
      { onSuccess: () => showSuccessToast(t('auth.resent')) },
    );

  return (
    <Center component="main" mih="100vh" p="md">
      <Paper
        component="form"
        noValidate
        onSubmit={submitForm}
        withBorder
        radius={16}
        p={{ base: 24, xs: 40 }}
        w={440}
      >
        <Stack>
          <Logo size={56} />
          <div>
            <Title order={1}>{t('auth.title')}</Title>
            <Text size="sm" c="dimmed" mt={4}>
              {step === 'email'
                ? t('auth.emailMessage')
                : t('auth.codeMessage', { email: form.values.email.trim() })}
            </Text>
          </div>
          {step === 'email' ? (
            <TextInput
              key="email"
              label={t('auth.emailLabel')}
              type="email"
              autoComplete="email"
              size="md"
              autoFocus
              {...form.getInputProps('email')}
            />
          ) : (
            <TextInput
              key="code"
              label={t('auth.codeLabel')}
              inputMode="numeric"
              autoComplete="one-time-code"
              size="md"
              autoFocus
              {...form.getInputProps('code')}
            />
          )}
          <Button type="submit" size="md" loading={requestCode.isPending || verifyCode.isPending}>
            {step === 'email' ? t('auth.sendCode') : t('auth.signIn')}
          </Button>
          {step === 'code' && (
            <Group justify="space-between">
              <Button variant="subtle" size="compact-sm" onClick={() => setStep('email')}>
                {t('auth.changeEmail')}
              </Button>
              <Button variant="subtle" size="compact-sm" onClick={resendCode}>
                {t('auth.resend')}
              </Button>
            </Group>
          )}
        </Stack>
      </Paper>
    </Center>
  );
}
