import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Logo } from '@/components/common/Logo';
import { Spacing } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import type { SignOutReason } from '@/stores/authStore';
import { createStyles } from '@/theme/createStyles';

/** Keeps the submit button visible between the focused input and the keyboard. */
const KEYBOARD_CLEARANCE = 130;

export function SignInScreen({
  signOutReason,
}: {
  signOutReason: SignOutReason | null;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [{ step, email }, setProgress] = useState<{ step: 'email' | 'code'; email: string }>({
    step: 'email',
    email: '',
  });

  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.content}>
          <View style={styles.brand}>
            <Logo size={64} />
            <AppText variant="title" allowFontScaling={false} style={styles.name}>
              Rondel
            </AppText>
            <AppText color="secondaryText" maxFontSizeMultiplier={MaxTextScale.compact}>
              {t('auth.tagline')}
            </AppText>
          </View>
          {step === 'email' && signOutReason && (
            <Banner tone="warning" icon={Info}>
              {t(`auth.failures.${signOutReason}`)}
            </Banner>
          )}
          {step === 'email' ? (
            <EmailStep
              initialEmail={email}
              onCodeSent={sentEmail => setProgress({ step: 'code', email: sentEmail })}
            />
          ) : (
            <CodeStep email={email} onChangeEmail={() => setProgress({ step: 'email', email })} />
          )}
        </View>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { gap: Spacing.lg, padding: Spacing.xxxl, paddingTop: 72 },
  brand: { gap: Spacing.xs, marginBottom: Spacing.xxl },
  name: { marginTop: Spacing.sm, fontSize: 32, lineHeight: 40 },
}));
