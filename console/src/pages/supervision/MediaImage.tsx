import { Box, type BoxProps, Skeleton, Stack, Text } from '@mantine/core';
import { CloudUpload, ImageOff } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMediaUrl } from '@console/hooks/useMediaUrl';
import classes from './Records.module.css';

interface ImageProps {
  mediaId: string;
  alt: string;
  /** Drawn over the image once it has loaded. */
  children?: ReactNode;
}

function ImageContent({ mediaId, alt, children }: ImageProps): ReactNode {
  const { t } = useTranslation();
  const { data: url, isPending } = useMediaUrl(mediaId);
  const [isCorrupt, setIsCorrupt] = useState(false);
  if (isPending) {
    return <Skeleton h="100%" />;
  }
  if (url && !isCorrupt) {
    return (
      <>
        <img
          src={url}
          alt={alt}
          className={classes.imageLayer}
          onError={() => setIsCorrupt(true)}
        />
        {children}
      </>
    );
  }
  const Icon = url === null ? CloudUpload : ImageOff;
  return (
    <Stack h="100%" align="center" justify="center" gap={0} c="dimmed">
      <Icon size={18} />
      <Text fz={12} ta="center">
        {t(url === null ? 'records.stillUploading' : 'records.imageUnavailable')}
      </Text>
    </Stack>
  );
}

/** Fits stored media into a frame, which needs a width and a height. */
export function MediaImage({
  mediaId,
  alt,
  children,
  ...frameProps
}: ImageProps & BoxProps): ReactNode {
  return (
    <Box className={classes.imageFrame} {...frameProps}>
      <ImageContent key={mediaId} mediaId={mediaId} alt={alt}>
        {children}
      </ImageContent>
    </Box>
  );
}
