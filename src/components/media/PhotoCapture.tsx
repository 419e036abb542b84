import { useMutation } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import Flashlight from 'lucide-react-native/icons/flashlight';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Radius, Spacing } from '@/constants/layout';
import { useAdapters } from '@/hooks/useAdapters';
import { useForegroundListener } from '@/hooks/useForegroundListener';
import type { CapturedPhoto, ViewfinderHandle } from '@/platform/camera';
import { createStyles } from '@/theme/createStyles';
import { logError } from '@/utils/logError';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { useOverlays } from '../overlay/OverlayContext';
import { MediaScreen } from './MediaScreen';

const SHUTTER_SIZE = 76;

export function PhotoCapture({ onClose }: { onClose: (photo?: CapturedPhoto) => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { Viewfinder } = useAdapters().camera;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isForeground, setIsForeground] = useState(true);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  useForegroundListener(setIsForeground);

  const capture = useMutation({
    mutationFn: async () => viewfinderRef.current?.capturePhoto(),
    onError: error => {
      logError(error);
      showToast({ tone: 'danger', message: t('media.camera.captureFailed') });
    },
  });
  const photo = capture.data;

  const handleCameraError = useCallback((error: Error) => {
    logError(error);
    setHasCameraFailed(true);
  }, []);

  if (hasCameraFailed && !photo) {
    return (
      <MediaScreen title={t('media.camera.title')} onClose={() => onClose()}>
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title={t('media.camera.unavailableTitle')}
          message={t('media.camera.unavailableMessage')}
        >
          <Button label={t('common.tryAgain')} onPress={() => setHasCameraFailed(false)} />
        </EmptyState>
      </MediaScreen>
    );
  }

  return (
    <MediaScreen
      title={t('media.camera.title')}
      onClose={() => onClose()}
      actions={
        !photo && (
          <Pill
            role="checkbox"
            icon={Flashlight}
            label={t('media.camera.torch')}
            isSelected={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      footer={
        photo ? (
          <Row canWrap style={styles.reviewButtons}>
            <Button
              variant="secondary"
              icon={RotateCcw}
              label={t('media.camera.retake')}
              onPress={capture.reset}
              style={styles.reviewButton}
            />
            <Button
              icon={Check}
              label={t('media.camera.usePhoto')}
              onPress={() => onClose(photo)}
              style={styles.reviewButton}
            />
          </Row>
        ) : (
          <Touchable
            aria-label={t('media.camera.shutter')}
            disabled={capture.isPending}
            onPress={() => capture.mutate()}
            style={styles.shutterRing}
          >
            <View style={styles.shutter} />
          </Touchable>
        )
      }
    >
      <Viewfinder
        ref={viewfinderRef}
        isActive={isForeground && !photo}
        isTorchOn={isTorchOn}
        onError={handleCameraError}
        style={StyleSheet.absoluteFill}
      />
      {photo && (
        <Image
          accessible
          aria-label={t('media.camera.preview')}
          source={{ uri: photo.uri }}
          resizeMode="contain"
          style={styles.preview}
        />
      )}
    </MediaScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: { position: 'absolute', inset: 0, backgroundColor: colors.mediaBackground },
  reviewButtons: { minHeight: SHUTTER_SIZE, alignContent: 'center' },
  reviewButton: { flexGrow: 1 },
  shutterRing: {
    alignSelf: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: Spacing.xs,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: Radius.pill,
  },
  shutter: { flex: 1, borderRadius: Radius.pill, backgroundColor: colors.primary },
}));
