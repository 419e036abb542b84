import { ActionIcon, Group, Modal, Switch, UnstyledButton } from '@mantine/core';
import { getMarkupLayers, type Photo } from '@rondel/domain';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaImage } from './MediaImage';
import classes from './Records.module.css';

const THUMBNAIL_HEIGHT_PX = 140;

function Markup({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const pathData = photo.markupPaths?.join(' ');
  if (!pathData) {
    return null;
  }
  return (
    <svg
      role="img"
      aria-label={t('records.markup')}
      className={classes.imageLayer}
      viewBox={`0 0 ${photo.width} ${photo.height}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {getMarkupLayers(photo).map(({ color, width }) => (
        <path key={color} d={pathData} stroke={color} strokeWidth={width} />
      ))}
    </svg>
  );
}

interface PhotoGalleryProps {
  photos: Photo[];
  /** What the photos show. */
  alt: string;
}

interface PhotoViewerProps extends PhotoGalleryProps {
  index: number;
  onIndexChange: (index: number) => void;
}

function PhotoViewer({ photos, alt, index, onIndexChange }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const [showsOriginal, setShowsOriginal] = useState(false);
  const photo = photos[index];
  const moveIndex = (step: number): void =>
    onIndexChange((index + step + photos.length) % photos.length);
  return (
    photo && (
      <>
        <MediaImage mediaId={photo.mediaId} alt={alt} w="100%" h="68vh">
          {!showsOriginal && <Markup photo={photo} />}
        </MediaImage>
        <Group mt="sm" gap={8}>
          {Boolean(photo.markupPaths?.length) && (
            <Switch
              label={t('records.showOriginal')}
              checked={showsOriginal}
              onChange={({ target }) => setShowsOriginal(target.checked)}
            />
          )}
          {photos.length > 1 && (
            <>
              <ActionIcon
                size="lg"
                variant="default"
                ml="auto"
                aria-label={t('records.previousPhoto')}
                onClick={() => moveIndex(-1)}
              >
                <ChevronLeft size={18} />
              </ActionIcon>
              <ActionIcon
                size="lg"
                variant="default"
                aria-label={t('records.nextPhoto')}
                onClick={() => moveIndex(1)}
              >
                <ChevronRight size={18} />
              </ActionIcon>
            </>
          )}
        </Group>
      </>
    )
  );
}

export function PhotoGallery({ photos, alt }: PhotoGalleryProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [openIndex, setOpenIndex] = useState(0);
  const count = photos.length;
  return (
    <Group gap={8} w="100%" mt={4}>
      {photos.map((photo, index) => (
        <UnstyledButton
          key={photo.mediaId}
          aria-label={t('records.openPhoto', { number: index + 1, count })}
          onClick={() => {
            setOpenIndex(index);
            setIsOpen(true);
          }}
        >
          <MediaImage
            mediaId={photo.mediaId}
            alt={alt}
            w={(THUMBNAIL_HEIGHT_PX * photo.width) / photo.height}
            h={THUMBNAIL_HEIGHT_PX}
            miw={100}
            maw={260}
          >
            <Markup photo={photo} />
          </MediaImage>
        </UnstyledButton>
      ))}
      <Modal
        opened={isOpen}
        onClose={() => setIsOpen(false)}
        size={960}
        title={t('records.photoTitle', { number: openIndex + 1, count })}
      >
        <PhotoViewer photos={photos} alt={alt} index={openIndex} onIndexChange={setOpenIndex} />
      </Modal>
    </Group>
  );
}
