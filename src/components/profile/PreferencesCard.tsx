import { type Locale, LOCALES } from '@rondel/domain';
import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useAlertPermission } from '@/hooks/useAlertPermission';
import { useCurrentUser } from '@/hooks/usePeople';
import { useUpdateProfile } from '@/hooks/useProfile';
import { useTheme } from '@/theme/ThemeProvider';
import { AlertPermissionBanner } from '../alerts/AlertPermissionBanner';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { usePrompts } from '../overlay/usePrompts';

/** Each language is named in itself, so a user can find theirs whichever is active. */
const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', fr: 'Français' };

export function PreferencesCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { selectOption } = usePrompts();
  const user = useCurrentUser();
  const update = useUpdateProfile();
  const { permission, requestPermission } = useAlertPermission();

  async function selectLanguage(): Promise<void> {
    const locale = await selectOption({
      title: t('profile.language'),
      options: LOCALES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
      selectedValue: user.locale,
    });
    if (locale) {
      update.mutate({ locale });
    }
  }

  function setAlertsEnabled(pushEnabled: boolean): void {
    update.mutate({ pushEnabled });
    if (pushEnabled && permission === 'undetermined') {
      requestPermission();
    }
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={Languages} />}
        title={t('profile.language')}
        subtitle={LANGUAGE_NAMES[user.locale]}
        onPress={selectLanguage}
      />
      <ListRow
        leading={<IconTile icon={Bell} />}
        title={t('profile.alerts')}
        subtitle={t(user.pushEnabled ? 'profile.alertsOn' : 'profile.alertsOff')}
        trailing={
          <Switch
            aria-label={t('profile.alerts')}
            value={user.pushEnabled}
            onValueChange={setAlertsEnabled}
            hitSlop={Spacing.md}
            thumbColor={colors.onSolid}
            trackColor={{ true: colors.tones.success.solid, false: colors.mutedText }}
          />
        }
      />
      <AlertPermissionBanner />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: Spacing.md } });
