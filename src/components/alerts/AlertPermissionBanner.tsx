import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useAdapters } from '@/hooks/useAdapters';
import { useAlertPermission } from '@/hooks/useAlertPermission';
import { useCurrentUser } from '@/hooks/usePeople';
import { logError } from '@/utils/logError';
import { Banner } from '../common/Banner';

interface AlertPermissionBannerProps {
  /** For a screen of daily work, where a refusal should not be brought up again. */
  hidesDenial?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Asks for notification permission, or points to Settings once it is denied. Draws nothing when alerts are off. */
export function AlertPermissionBanner({
  hidesDenial,
  style,
}: AlertPermissionBannerProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { pushEnabled } = useCurrentUser();
  const { permission, requestPermission } = useAlertPermission();
  const isVisible = permission === 'undetermined' || (permission === 'denied' && !hidesDenial);
  if (!pushEnabled || !isVisible) {
    return null;
  }
  return (
    <View style={style}>
      {permission === 'denied' ? (
        <Banner
          tone="warning"
          icon={BellOff}
          title={t('alerts.deniedTitle')}
          onPress={() => device.openSettings().catch(logError)}
        >
          {t('alerts.deniedMessage')}
        </Banner>
      ) : (
        <Banner
          tone="info"
          icon={BellRing}
          title={t('alerts.askTitle')}
          onPress={requestPermission}
        >
          {t('alerts.askMessage')}
        </Banner>
      )}
    </View>
  );
}
