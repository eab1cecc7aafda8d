import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { JOB_ROUTES } from '../navigation/jobRoutes';
import { dismissJob, retryJob } from '../store/jobs/jobRunner';
import { selectIsOnline } from '../store/selectors';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { XIcon } from './icons';
import { Row } from './Stack';
import { Text } from './Text';
import { showErrorToast } from './Toast';

/** Offers a retry for each job that failed after the user left its screen, or in an earlier run. */
export function FailedJobBanners(): ReactNode {
  const dispatch = useAppDispatch();
  const jobs = useAppSelector(state => state.records.jobs);
  const isOnline = useAppSelector(selectIsOnline);
  const failedJobs = Object.values(jobs).filter(job => job.status === 'failed');
  return (
    isOnline &&
    failedJobs.map(job => (
      <Row key={job.id} gap="none" style={styles.banner}>
        <Text variant="badge" style={styles.text}>
          Your {JOB_ROUTES[job.input.kind]?.noun} didn’t finish
        </Text>
        <Button
          label="Retry"
          variant="plain"
          onPress={() => dispatch(retryJob(job)).catch(showErrorToast)}
        />
        <IconButton
          icon={XIcon}
          label="Discard"
          isCompact
          onPress={() => dispatch(dismissJob(job)).catch(showErrorToast)}
        />
      </Row>
    ))
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.chip,
  },
  text: { flex: 1 },
});
