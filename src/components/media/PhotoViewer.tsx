import type { Photo } from '@rondel/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMediaUri } from '@/hooks/useMedia';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { useOverlays } from '../overlay/OverlayContext';
import { usePrompts } from '../overlay/usePrompts';
import { MarkupEditor } from './MarkupEditor';
import { MediaScreen } from './MediaScreen';
import { ZoomablePhoto } from './ZoomablePhoto';

/** Applied to the stored list, which may have gained a colleague's photo while the viewer was open. */
export type PhotoListUpdate = (photos: Photo[]) => Photo[];

export interface PhotoViewerProps {
  photos: Photo[];
  initialIndex?: number;
  /** Without it the viewer is read-only. */
  onChange?: (update: PhotoListUpdate) => void;
  onClose: () => void;
}

function MarkupButton({ photo, onPress }: { photo: Photo; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { status } = useMediaUri(photo.mediaId, 'photo');
  return (
    <Button
      variant="secondary"
      icon={PenLine}
      label={t('media.markup.title')}
      isDisabled={status !== 'ready'}
      onPress={onPress}
      style={styles.button}
    />
  );
}

export function PhotoViewer({
  photos: initialPhotos,
  initialIndex = 0,
  onChange,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const { askConfirmation } = usePrompts();
  const [photos, setPhotos] = useState(initialPhotos);
  const [index, setIndex] = useState(initialIndex);
  const currentPhoto = photos[index];
  const title = t('media.photoPosition', { position: index + 1, total: photos.length });

  function moveIndex(step: number): void {
    if (photos[index + step]) {
      setIndex(index + step);
    }
  }

  async function markUpPhoto(photo: Photo): Promise<void> {
    const editedPhoto = await showOverlay<Photo>({
      title: t('media.markup.title'),
      presentation: 'fullScreen',
      renderContent: close => <MarkupEditor photo={photo} onClose={close} />,
    });
    if (editedPhoto) {
      const update: PhotoListUpdate = list =>
        list.map(item => (item.mediaId === photo.mediaId ? editedPhoto : item));
      setPhotos(update);
      onChange?.(update);
    }
  }

  async function removePhoto({ mediaId }: Photo): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('media.viewer.removeTitle'),
      message: t('media.viewer.removeMessage'),
      confirmLabel: t('media.viewer.removePhoto'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onChange?.(list => list.filter(item => item.mediaId !== mediaId));
      onClose();
    }
  }

  return (
    <MediaScreen
      title={title}
      onClose={onClose}
      actions={
        photos.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              accessibilityLabel={t('media.viewer.previous')}
              isDisabled={index === 0}
              onPress={() => moveIndex(-1)}
            />
            <IconButton
              icon={ChevronRight}
              accessibilityLabel={t('media.viewer.next')}
              isDisabled={index === photos.length - 1}
              onPress={() => moveIndex(1)}
            />
          </>
        )
      }
      footer={
        onChange &&
        currentPhoto && (
          <Row canWrap>
            <Button
              variant="secondary"
              icon={Trash}
              label={t('media.viewer.remove')}
              onPress={() => removePhoto(currentPhoto)}
              style={styles.button}
            />
            <MarkupButton photo={currentPhoto} onPress={() => markUpPhoto(currentPhoto)} />
          </Row>
        )
      }
    >
      {currentPhoto && (
        <ZoomablePhoto
          key={currentPhoto.mediaId}
          photo={currentPhoto}
          accessibilityLabel={title}
          onSwipe={moveIndex}
        />
      )}
    </MediaScreen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
