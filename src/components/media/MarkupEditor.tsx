import {
  arePhotosEqual,
  fitSize,
  getMarkupLayers,
  MAX_MARKUP_PATH_COUNT,
  type Photo,
} from '@rondel/domain';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { DrawingSurface } from '../drawing/DrawingSurface';
import { buildArrowPath, buildFreehandPath, type Point } from '../drawing/strokePaths';
import { usePrompts } from '../overlay/usePrompts';
import { MediaImage } from './MediaImage';
import { MediaScreen } from './MediaScreen';

const TOOLS = [
  { name: 'freehand', icon: PenLine },
  { name: 'arrow', icon: MoveUpRight },
] as const;

/** As a fraction of the photo's longer edge. */
const ARROWHEAD_LENGTH_RATIO = 0.06;

interface MarkupEditorProps {
  photo: Photo;
  /** Receives the photo with its new mark-up, or nothing when the user discards the edit. */
  onClose: (photo?: Photo) => void;
}

export function MarkupEditor({ photo, onClose }: MarkupEditorProps): ReactNode {
  const { t } = useTranslation();
  const { askConfirmation } = usePrompts();
  const { markupPaths = [], ...originalPhoto } = photo;
  const [paths, setPaths] = useState(markupPaths);
  const [tool, setTool] = useState<(typeof TOOLS)[number]['name']>('freehand');
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const editedPhoto = paths.length > 0 ? { ...originalPhoto, markupPaths: paths } : originalPhoto;
  const isFull = paths.length >= MAX_MARKUP_PATH_COUNT;

  function buildPath(points: Point[]): string | null {
    if (isFull) {
      return null;
    }
    return tool === 'arrow'
      ? buildArrowPath(points, Math.max(photo.width, photo.height) * ARROWHEAD_LENGTH_RATIO)
      : buildFreehandPath(points);
  }

  async function discardEdit(): Promise<void> {
    const canClose =
      arePhotosEqual(photo, editedPhoto) ||
      (await askConfirmation({
        title: t('media.markup.discardTitle'),
        message: t('media.markup.discardMessage'),
        confirmLabel: t('media.markup.discard'),
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  }

  return (
    <MediaScreen
      title={t('media.markup.title')}
      onClose={discardEdit}
      actions={
        <IconButton
          icon={Undo2}
          accessibilityLabel={t('media.markup.undo')}
          isDisabled={paths.length === 0}
          onPress={() => setPaths(current => current.slice(0, -1))}
        />
      }
      footer={
        <>
          <AppText
            aria-live="polite"
            variant="detail"
            color="mutedText"
            tone={isFull ? 'warning' : undefined}
            align="center"
          >
            {isFull ? t('media.markup.limitReached') : t(`media.markup.hints.${tool}`)}
          </AppText>
          <Row role="radiogroup" aria-label={t('media.markup.tool')} canWrap style={styles.tools}>
            {TOOLS.map(({ name, icon }) => (
              <Pill
                key={name}
                role="radio"
                icon={icon}
                label={t(`media.markup.tools.${name}`)}
                isSelected={tool === name}
                onPress={() => setTool(name)}
              />
            ))}
          </Row>
          <Button label={t('common.save')} onPress={() => onClose(editedPhoto)} />
        </>
      }
    >
      <View onLayout={event => setViewport(event.nativeEvent.layout)} style={styles.viewport}>
        <View style={fitSize(photo, viewport)}>
          <MediaImage photo={originalPhoto} fit="contain" style={StyleSheet.absoluteFill} />
          <DrawingSurface
            accessibilityLabel={t('media.markup.canvas')}
            canvasSize={photo}
            layers={getMarkupLayers(photo)}
            paths={paths}
            buildPath={buildPath}
            onAddPath={path =>
              setPaths(current => [...current, path].slice(0, MAX_MARKUP_PATH_COUNT))
            }
          />
        </View>
      </View>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tools: { justifyContent: 'center' },
});
