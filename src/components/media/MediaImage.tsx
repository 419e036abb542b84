import { getMarkupLayers, type Photo } from '@rondel/domain';
import type { ReactNode } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useMediaUri } from '@/hooks/useMedia';
import { Strokes } from '../drawing/Strokes';
import { MediaPlaceholder } from './MediaPlaceholder';

interface MediaImageProps {
  photo: Photo;
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
  /** `cover` is for thumbnails, which Android then decodes at their displayed size. */
  fit?: 'cover' | 'contain';
}

/** A photo with its mark-up, or a placeholder until the file is on the phone. */
export function MediaImage({ photo, style, fit = 'cover' }: MediaImageProps): ReactNode {
  const media = useMediaUri(photo.mediaId, 'photo');
  return (
    <View style={[styles.frame, style]}>
      {media.status === 'ready' ? (
        <>
          <Image
            key={media.uri}
            source={{ uri: media.uri }}
            resizeMode={fit}
            resizeMethod={fit === 'cover' ? 'resize' : 'scale'}
            style={StyleSheet.absoluteFill}
          />
          {photo.markupPaths && (
            <Strokes
              canvasSize={photo}
              paths={photo.markupPaths}
              layers={getMarkupLayers(photo)}
              fit={fit}
            />
          )}
        </>
      ) : (
        <MediaPlaceholder status={media.status} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
