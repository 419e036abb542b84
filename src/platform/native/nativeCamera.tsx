import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import {
  Camera as CameraView,
  type CameraRef,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { logError } from '@/utils/logError';
import type { Camera, ViewfinderProps } from '../camera';
import { pickFromGallery } from './nativeGallery';
import { preparePhoto } from './preparePhoto';

function Viewfinder({ ref, isActive, isTorchOn, style, onError }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  // The smallest common resolution above `MAX_PHOTO_EDGE_PX`.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return preparePhoto(`file://${filePath}`);
    },
  }));

  // The `torchMode` prop would report a torch failure as a camera failure, and is not applied again after a restart.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(logError);
    }
  }, [isRunning, isTorchOn]);

  return (
    <CameraView
      ref={cameraRef}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="contain"
      // Android's default SurfaceView ignores the overlay's fade and stacking order.
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={style}
    />
  );
}

export const nativeCamera: Camera = {
  requestPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission(),
  Viewfinder,
  pickFromGallery,
};
