import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { getProblem, rethrowAs, type Problem } from '../../domain/problem';
import { useServices } from '../../hooks/useServices';
import type { CaptureSubject } from '../../navigation/routes';
import type { CameraHandle, CameraPosition } from '../../services/camera/Camera';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { ImagesIcon, SwitchCameraIcon, TimerIcon, TimerOffIcon, XIcon } from '../icons';
import { ProblemNotice } from '../Notice';
import { Footer, ScrollContent } from '../Screen';
import { Row, Stack } from '../Stack';
import { Touchable } from '../Touchable';
import { useCameraPermission } from './useCameraPermission';
import { useCountdown } from './useCountdown';
import { Viewfinder } from './Viewfinder';

const SELF_TIMER_SECONDS = 10;
const SHUTTER_SIZE = 76;

interface CameraCaptureProps {
  subject: CaptureSubject;
  isDisabled?: boolean;
  /** A refusal of the previous photo. */
  problem?: Problem;
  onDismissProblem?: () => void;
  /** How many photos the library may return. */
  maxPhotoCount?: number;
  /** Receives the URIs of temporary files. A rejection is shown over the preview. */
  onPhotos: (uri: string, ...otherUris: string[]) => Promise<void>;
}

/** Takes a photo or picks one from the library, which is the only option without camera access. */
export function CameraCapture({
  subject,
  isDisabled,
  problem,
  onDismissProblem,
  maxPhotoCount = 1,
  onPhotos,
}: CameraCaptureProps): ReactNode {
  const { photoPicker, openSystemSettings } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [position, setPosition] = useState<CameraPosition>(
    subject === 'garment' ? 'back' : 'front',
  );
  const [isTimerOn, setIsTimerOn] = useState(subject === 'body');
  const [captureProblem, setCaptureProblem] = useState<Problem>();
  const hasPermission = useCameraPermission();

  async function takePhotos(): Promise<string[]> {
    const uri = await cameraRef.current?.takePhoto().catch(rethrowAs('camera_failed'));
    return uri ? [uri] : [];
  }

  const capture = useMutation({
    onMutate: () => setCaptureProblem(undefined),
    onError: error => setCaptureProblem(getProblem(error)),
    async mutationFn(source: 'camera' | 'library') {
      const [uri, ...otherUris] = await (source === 'camera'
        ? takePhotos()
        : photoPicker.pickPhotos(maxPhotoCount));
      if (uri) {
        await onPhotos(uri, ...otherUris);
      }
    },
  });
  const countdown = useCountdown(() => capture.mutate('camera'));
  const isCountingDown = countdown.remainingSeconds !== null;
  const isLocked = isDisabled || capture.isPending;
  const visibleProblem = capture.isPending ? undefined : (captureProblem ?? problem);
  const notice = visibleProblem && (
    <ProblemNotice problem={visibleProblem} onDismiss={dismissProblem} />
  );

  function dismissProblem(): void {
    setCaptureProblem(undefined);
    onDismissProblem?.();
  }

  function pressShutter(): void {
    if (isCountingDown) countdown.cancel();
    else if (isTimerOn) countdown.start(SELF_TIMER_SECONDS);
    else capture.mutate('camera');
  }

  if (hasPermission === false) {
    return (
      <ScrollContent>
        {notice}
        <EmptyState
          title="Camera access is off"
          message="Choose a photo from your library instead, or allow the camera in system settings."
        >
          <Stack gap="xs">
            <Button
              label="Choose from library"
              icon={ImagesIcon}
              isDisabled={isDisabled}
              isBusy={capture.isPending}
              onPress={() => capture.mutate('library')}
            />
            <Button label="Open system settings" variant="plain" onPress={openSystemSettings} />
          </Stack>
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <>
      <View style={styles.preview}>
        {hasPermission && (
          <Viewfinder
            ref={cameraRef}
            subject={subject}
            position={position}
            remainingSeconds={countdown.remainingSeconds}
            onError={() => setCaptureProblem({ code: 'camera_failed' })}
          />
        )}
        <Row style={styles.previewTop}>
          <Stack isFlexible>{notice}</Stack>
          {subject === 'body' && (
            <IconButton
              icon={isTimerOn ? TimerIcon : TimerOffIcon}
              label="Self-timer"
              caption={isTimerOn ? `${SELF_TIMER_SECONDS} s` : 'Off'}
              isSelected={isTimerOn}
              onPress={() => setIsTimerOn(!isTimerOn)}
            />
          )}
        </Row>
      </View>
      <Footer>
        <Row style={styles.controls}>
          <IconButton
            icon={ImagesIcon}
            label="Choose from library"
            caption="Library"
            isDisabled={isLocked || isCountingDown}
            onPress={() => capture.mutate('library')}
          />
          <Touchable
            label={isCountingDown ? 'Cancel timer' : 'Take photo'}
            disabled={isLocked || !hasPermission}
            onPress={pressShutter}
            style={styles.shutter}
          >
            <View style={styles.shutterDisc}>
              {isCountingDown && <XIcon color={colors.textInverse} />}
              {capture.isPending && <ActivityIndicator color={colors.textInverse} />}
            </View>
          </Touchable>
          <IconButton
            icon={SwitchCameraIcon}
            label="Flip camera"
            caption="Flip"
            onPress={() => setPosition(position === 'front' ? 'back' : 'front')}
          />
        </Row>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    marginHorizontal: spacing.xs,
    borderRadius: radii.dialog,
    overflow: 'hidden',
    backgroundColor: colors.placeholder,
  },
  previewTop: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'flex-start',
  },
  controls: { justifyContent: 'space-around', paddingVertical: spacing.xs },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.text,
  },
  shutterDisc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
