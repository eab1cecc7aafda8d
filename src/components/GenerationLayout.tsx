import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { colors, gradients, spacing } from '../config/theme';
import { needsNewPhoto } from '../domain/problem';
import { useCaptureMutation } from '../hooks/useCaptureMutation';
import type { JobControls } from '../hooks/useJob';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline, selectPersonPhoto } from '../store/selectors';
import { Button } from './Button';
import { GenerateButton, type GenerateButtonProps } from './GenerateButton';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { CameraIcon } from './icons';
import { ProblemNotice } from './Notice';
import { OfflineBanner } from './OfflineBanner';
import { RetryButton } from './RetryButton';
import { ScanLine } from './ScanLine';
import { Footer } from './Screen';
import { Stack } from './Stack';
import { StoredImage } from './StoredImage';
import { Text } from './Text';

const PHOTO_NAMES = { selfie: 'selfie', body: 'full-body photo' };

interface GenerationLayoutProps {
  title: string;
  job: JobControls;
  button: GenerateButtonProps;
  /** Shown until there is a photo. */
  illustration: ReactNode;
  headerAction?: ReactNode;
  /** The options of this kind of generation. */
  children?: ReactNode;
}

/** The screen before generating: the user's photo, fading into the options and the main button. */
export function GenerationLayout({
  title,
  job,
  button,
  illustration,
  headerAction,
  children,
}: GenerationLayoutProps): ReactNode {
  const capture = useCaptureMutation(button.kind);
  const isOnline = useAppSelector(selectIsOnline);
  const { GradientView } = useServices();
  const subject = button.kind === 'tryOn' ? 'body' : 'selfie';
  const photo = useAppSelector(state => selectPersonPhoto(state, subject));

  function openCamera(): void {
    capture.mutate(job.problem?.code === 'framing_too_tight' ? 'headAndShoulders' : subject);
  }

  function renderMainButton(): ReactNode {
    if (job.problem && job.retry) {
      return <RetryButton onPress={job.retry} />;
    }
    if (!photo || (job.problem && needsNewPhoto(job.problem))) {
      return (
        <Button
          label={photo ? 'Use another photo' : `Add a ${PHOTO_NAMES[subject]}`}
          icon={CameraIcon}
          isDisabled={!isOnline}
          isBusy={capture.isPending}
          onPress={openCamera}
        />
      );
    }
    return <GenerateButton {...button} />;
  }

  // A full-body photo is shown whole, clear of the header.
  const isFullBleed = photo !== undefined && subject === 'selfie';
  const picture = photo ? (
    <>
      <StoredImage
        path={photo.path}
        accessible
        accessibilityLabel={`Your ${PHOTO_NAMES[subject]}`}
        contentFit={isFullBleed ? 'cover' : 'contain'}
        style={StyleSheet.absoluteFill}
      />
      {job.isPending && <ScanLine />}
    </>
  ) : (
    <View style={styles.illustration}>{illustration}</View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={styles.photoArea}>
        {isFullBleed && (
          <>
            {picture}
            <View style={styles.bottomScrim}>
              <GradientView colors={gradients.photoBottom} direction="vertical" />
            </View>
          </>
        )}
        <View style={isFullBleed && styles.topScrim}>
          <GradientView colors={gradients.photoTop} direction="vertical" />
          <Header
            title={title}
            actions={
              photo &&
              !job.isPending && (
                <>
                  {headerAction}
                  <IconButton
                    icon={CameraIcon}
                    label="Change photo"
                    isDisabled={!isOnline}
                    onPress={openCamera}
                  />
                </>
              )
            }
          />
          <OfflineBanner />
        </View>
        {!isFullBleed && <View style={styles.insetPicture}>{picture}</View>}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.options}
        contentContainerStyle={styles.optionsContent}
      >
        {job.problem && <ProblemNotice problem={job.problem} />}
        <Stack style={job.isPending && styles.lockedOptions}>{children}</Stack>
      </ScrollView>
      <Footer>
        {job.isPending && (
          <Text variant="caption" color="textSecondary" isCentered>
            You can look around. We’ll tell you when it’s ready.
          </Text>
        )}
        {renderMainButton()}
      </Footer>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.photoPage },
  photoArea: { flexGrow: 1 },
  topScrim: { paddingBottom: spacing.xl },
  bottomScrim: { position: 'absolute', left: 0, right: 0, bottom: -1, height: '24%' },
  illustration: { flex: 1, maxHeight: 300 },
  insetPicture: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
  },
  options: { flexGrow: 0 },
  optionsContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  lockedOptions: { opacity: 0.6, pointerEvents: 'none' },
});
