import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { getFramingHint, type DetectedFace, type FramingHint } from '../../domain/faceFraming';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../hooks/useServices';
import type { CaptureSubject } from '../../navigation/routes';
import type { CameraViewProps } from '../../services/camera/Camera';
import { Text } from '../Text';
import { FramingOverlay } from './FramingOverlay';

const INSTRUCTIONS: Record<CaptureSubject, string> = {
  selfie: 'Fit your face in the oval',
  headAndShoulders: 'Show your head and shoulders',
  body: 'Stand back, head to toe',
  garment: 'One piece, or a whole outfit',
};

const HINT_TEXTS: Record<Exclude<FramingHint, 'noFace'>, string> = {
  severalFaces: 'One face only',
  tooFar: 'Move closer',
  tooClose: 'Move back a little',
  turned: 'Look straight at the camera',
  ready: 'Perfect, hold still',
};

interface ViewfinderProps extends Pick<CameraViewProps, 'ref' | 'position' | 'onError'> {
  subject: CaptureSubject;
  remainingSeconds: number | null;
}

/** The live preview with its outline, framing hint and self-timer count. */
export function Viewfinder({
  subject,
  remainingSeconds,
  ...cameraProps
}: ViewfinderProps): ReactNode {
  const { CameraView } = useServices().camera;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [hint, setHint] = useState<FramingHint>('noFace');
  const updateHint = useCallback(
    (faces: DetectedFace[]) =>
      setHint(getFramingHint(faces, subject === 'headAndShoulders' ? subject : 'selfie')),
    [subject],
  );
  const hasLiveHints = subject === 'selfie' || subject === 'headAndShoulders';
  const hintText = hint === 'noFace' ? null : HINT_TEXTS[hint];
  useAnnouncement(remainingSeconds?.toString() ?? hintText);

  return (
    <>
      <CameraView
        {...cameraProps}
        isActive={isFocused && isAppActive}
        onFacesDetected={hasLiveHints ? updateHint : undefined}
      />
      <FramingOverlay subject={subject} isAligned={hint === 'ready'} />
      <View style={styles.countArea}>
        {remainingSeconds !== null && <Text variant="display">{remainingSeconds}</Text>}
      </View>
      <View style={styles.hint}>
        <Text variant="label" isCentered>
          {hintText ?? INSTRUCTIONS[subject]}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  countArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  hint: {
    alignSelf: 'center',
    margin: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.dialog,
    backgroundColor: colors.scrim,
  },
});
