import { MAX_PHOTOS_PER_FIELD, type Photo } from '@rondel/domain';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { PhotoAccessNotice } from './PhotoAccessNotice';
import { type PhotoSource, usePhotoPicker } from './usePhotoPicker';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: Images },
] as const;

interface PhotoButtonsProps {
  photoCount: number;
  maxCount?: number;
  /** Receives at least one photo, already stored on the phone. */
  onAdd: (photos: Photo[]) => void;
}

export function PhotoButtons({
  photoCount,
  maxCount = MAX_PHOTOS_PER_FIELD,
  onAdd,
}: PhotoButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { takePhoto, pickFromGallery, deniedSource, isImporting } = usePhotoPicker();
  const [lastSource, setLastSource] = useState<PhotoSource | null>(null);

  async function addPhotos(source: PhotoSource): Promise<void> {
    setLastSource(source);
    const photos = await (source === 'camera'
      ? takePhoto()
      : pickFromGallery(maxCount - photoCount));
    if (photos.length > 0) {
      onAdd(photos);
    }
  }

  if (photoCount >= maxCount) {
    return (
      <Banner tone="neutral" icon={Images}>
        {t('media.limitReached', { count: maxCount })}
      </Banner>
    );
  }
  return (
    <View style={styles.container}>
      <PhotoAccessNotice source={deniedSource} />
      <Row canWrap>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="secondary"
            icon={icon}
            label={t(`media.sources.${source}`)}
            isDisabled={isImporting}
            isLoading={isImporting && source === lastSource}
            onPress={() => addPhotos(source)}
            style={styles.button}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: Spacing.sm },
  button: { flexGrow: 1 },
});
