import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import type { Camera, CameraViewProps } from '../../src/services/camera/Camera';
import { encodeJpeg } from './browserPhotos';

function openWebcam(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { height: { ideal: 1080 } } });
}

function closeWebcam(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

function CameraView({ ref, position, isActive, onError }: CameraViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) return undefined;
    const pendingStream = openWebcam().then(
      stream => (video.srcObject = stream),
      () => reportError(),
    );
    return () => void pendingStream.then(stream => stream && closeWebcam(stream));
  }, [isActive]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current;
      if (!video) throw new Error('takePhoto was called after CameraView unmounted');
      return encodeJpeg(video, video.videoWidth, video.videoHeight);
    },
  }));

  const transform = position === 'front' ? 'scaleX(-1)' : undefined;
  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', transform }}
    />
  );
}

export const browserCamera: Camera = {
  hasPermission: () => false,
  requestPermission: () =>
    openWebcam()
      .then(closeWebcam)
      .then(
        () => true,
        () => false,
      ),
  CameraView,
};
