import { useImperativeHandle, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as VisionCameraView,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { createFaceDetectorOutput } from 'react-native-vision-camera-face-detector';
import { mapDetectedFace } from '../faceDetector/nativeFaceDetector';
import type { Camera, CameraViewProps } from './Camera';

function CameraView({
  ref,
  position,
  isActive,
  onFacesDetected,
  onError,
}: CameraViewProps): ReactNode {
  const device = useCameraDevice(position);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  // The library's useFaceDetectorOutput creates a new output, and so a new session, on each render.
  const outputs = useMemo(() => {
    if (!onFacesDetected) {
      return [photoOutput];
    }
    const faceOutput = createFaceDetectorOutput({
      cameraFacing: position,
      onFacesDetected: faces => onFacesDetected(faces.map(mapDetectedFace)),
      onError: () => onFacesDetected([]),
    });
    return [photoOutput, faceOutput];
  }, [photoOutput, position, onFacesDetected]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return `file://${filePath}`;
    },
  }));

  return (
    device && (
      <VisionCameraView
        style={StyleSheet.absoluteFill}
        device={device}
        outputs={outputs}
        isActive={isActive}
        resizeMode="cover"
        // The accelerometer would turn a photo sideways that is taken from above or lying down.
        orientationSource="interface"
        // Android's default SurfaceView is not clipped to the rounded corners of its parent.
        implementationMode="compatible"
        onError={onError}
      />
    )
  );
}

function hasPermission(): boolean {
  return VisionCamera.cameraPermissionStatus === 'authorized';
}

export const nativeCamera: Camera = {
  hasPermission,
  requestPermission: async () => hasPermission() || VisionCamera.requestCameraPermission(),
  CameraView,
};
