import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CameraCapture } from '../../components/camera/CameraCapture';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { CircleQuestionMarkIcon } from '../../components/icons';
import { ScanIllustration } from '../../components/illustrations/illustrations';
import { RetryButton } from '../../components/RetryButton';
import { Screen, ScrollContent } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { getAccess } from '../../domain/access';
import { PROBLEM_MESSAGES } from '../../domain/problemMessages';
import { useAllowanceQuery } from '../../hooks/useAllowanceQuery';
import { useJob } from '../../hooks/useJob';
import { useJobSettled } from '../../hooks/useJobSettled';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { importUpload } from '../../store/photoThunks';
import { selectIsOnline } from '../../store/selectors';
import { ScanProgress } from './ScanProgress';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactNode {
  const dispatch = useAppDispatch();
  const job = useJob('analysis');
  const isOnline = useAppSelector(selectIsOnline);
  const { data: allowance } = useAllowanceQuery();
  // Keeps the camera from starting again while the screen slides away.
  const [hasPassed, setHasPassed] = useState(false);
  useJobSettled(({ input }, { status }) => {
    if (input.kind === 'analysis') setHasPassed(status === 'passed');
  });

  async function analyzePhoto(uri: string): Promise<void> {
    job.start({ kind: 'analysis', photo: await dispatch(importUpload('selfie', uri)) });
  }

  function renderContent(): ReactNode {
    if (job.isPending || hasPassed) {
      return <ScanProgress />;
    }
    if (job.retry) {
      const { title, advice } = PROBLEM_MESSAGES[job.problem?.code ?? 'unknown'];
      return (
        <ScrollContent>
          <EmptyState title={title} message={advice}>
            <Stack gap="xs">
              <RetryButton onPress={job.retry} />
              <Button label="Use another photo" variant="plain" onPress={job.dismiss} />
            </Stack>
          </EmptyState>
        </ScrollContent>
      );
    }
    if (allowance && getAccess(allowance, 'analysis') !== 'granted') {
      return (
        <ScrollContent>
          <EmptyState
            illustration={<ScanIllustration />}
            title="You’ve used your free scan"
            message="Subscribe to scan as often as you like."
          >
            <Button label="See plans" onPress={() => navigation.navigate('Paywall')} />
          </EmptyState>
        </ScrollContent>
      );
    }
    return (
      <CameraCapture
        subject="selfie"
        isDisabled={!isOnline}
        problem={job.problem}
        onDismissProblem={job.clearProblem}
        onPhotos={analyzePhoto}
      />
    );
  }

  return (
    <Screen
      title="Scan"
      isModal
      isPhotoPage
      needsConnection
      actions={
        <IconButton
          icon={CircleQuestionMarkIcon}
          label="Photo guide"
          onPress={() => navigation.navigate('PhotoGuide', { subject: 'selfie' })}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
