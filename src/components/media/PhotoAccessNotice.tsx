import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/hooks/useAdapters';
import { logError } from '@/utils/logError';
import { Banner } from '../common/Banner';
import type { PhotoSource } from './usePhotoPicker';

/** Says that access to `source` is denied, and opens the app's page in Settings. */
export function PhotoAccessNotice({ source }: { source: PhotoSource | null }): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  if (source === null) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={source === 'camera' ? CameraOff : ImageOff}
      title={t(`media.denied.${source}.title`)}
      onPress={() => device.openSettings().catch(logError)}
    >
      {t(`media.denied.${source}.message`)}
    </Banner>
  );
}
