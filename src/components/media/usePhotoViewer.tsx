import { useTranslation } from 'react-i18next';
import { useOverlays } from '../overlay/OverlayContext';
import { PhotoViewer, type PhotoViewerProps } from './PhotoViewer';

/** Returns a function that opens photos full screen, above any sheet. */
export function usePhotoViewer(): (options: Omit<PhotoViewerProps, 'onClose'>) => void {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  return options =>
    showOverlay({
      title: t('media.viewer.title'),
      presentation: 'fullScreen',
      renderContent: close => <PhotoViewer {...options} onClose={() => close()} />,
    });
}
