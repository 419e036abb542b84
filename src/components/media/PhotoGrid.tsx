import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Radius, Spacing } from '@/constants/layout';
import { Touchable } from '../common/Touchable';
import { MediaImage } from './MediaImage';
import type { PhotoViewerProps } from './PhotoViewer';
import { usePhotoViewer } from './usePhotoViewer';

/** Thumbnails that open the viewer. With `onChange`, the viewer can mark up and remove them. */
export function PhotoGrid({
  photos,
  onChange,
}: Pick<PhotoViewerProps, 'photos' | 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const openViewer = usePhotoViewer();
  if (photos.length === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.mediaId}
          aria-label={t('media.photoPosition', { position: index + 1, total: photos.length })}
          onPress={() => openViewer({ photos, initialIndex: index, onChange })}
          style={styles.cell}
        >
          <MediaImage photo={photo} style={styles.thumbnail} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -Spacing.xs },
  cell: { width: '33.3%', maxWidth: 160, padding: Spacing.xs },
  thumbnail: { width: '100%', aspectRatio: 1, borderRadius: Radius.input },
});
