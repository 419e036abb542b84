import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Radius } from '@/constants/layout';
import type { TextDraftState } from '@/hooks/useTextDraft';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { MediaImage } from '../media/MediaImage';
import { usePhotoViewer } from '../media/usePhotoViewer';

/** The photo attached to unsent text, which can still be marked up or removed. */
export function DraftPhoto({
  draft: { photo, updateDraft },
}: {
  draft: TextDraftState;
}): ReactNode {
  const { t } = useTranslation();
  const openViewer = usePhotoViewer();
  if (!photo) {
    return null;
  }
  return (
    <Row gap="xs">
      <Touchable
        aria-label={t('messages.openPhoto')}
        onPress={() =>
          openViewer({
            photos: [photo],
            onChange: update => updateDraft({ photo: update([photo])[0] ?? null }),
          })
        }
      >
        <MediaImage photo={photo} style={styles.thumbnail} />
      </Touchable>
      <IconButton
        icon={X}
        variant="outlined"
        accessibilityLabel={t('messages.removePhoto')}
        onPress={() => updateDraft({ photo: null })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, borderRadius: Radius.input },
});
