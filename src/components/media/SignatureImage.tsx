import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Radius } from '@/constants/layout';
import { useMediaUri } from '@/hooks/useMedia';
import { createStyles } from '@/theme/createStyles';
import { MediaPlaceholder } from './MediaPlaceholder';

interface SignatureImageProps {
  mediaId: string;
  /** The signer's name, for screen readers. */
  name: string;
  height?: number;
}

export function SignatureImage({ mediaId, name, height = 96 }: SignatureImageProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const media = useMediaUri(mediaId, 'signature');
  return (
    <View style={[styles.frame, media.status === 'ready' && styles.paper, { height }]}>
      {media.status === 'ready' ? (
        <Image
          key={media.uri}
          accessible
          aria-label={t('media.signatureOf', { name })}
          source={{ uri: media.uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <MediaPlaceholder status={media.status} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: Radius.input,
  },
  paper: { backgroundColor: colors.paper },
}));
