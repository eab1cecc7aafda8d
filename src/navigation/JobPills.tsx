import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { RefreshCwIcon, XIcon } from '../components/icons';
import { Row, Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { showErrorToast } from '../components/Toast';
import { colors, floatingShadow, radii, sizes, spacing } from '../config/theme';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { dismissJob, retryJob } from '../store/jobs/jobRunner';
import { selectIsOnline } from '../store/selectors';
import { JOB_ROUTES } from './jobRoutes';

/** A floating pill for each running or retryable job whose own screen is not showing. */
export function JobPills({ routeName }: { routeName: string | undefined }): ReactNode {
  const dispatch = useAppDispatch();
  const jobs = useAppSelector(state => state.records.jobs);
  const isOnline = useAppSelector(selectIsOnline);
  const { top } = useSafeAreaInsets();

  return (
    <Stack gap="xs" style={[styles.container, { top: top + sizes.header }]}>
      {Object.values(jobs).map(job => {
        const jobRoute = JOB_ROUTES[job.input.kind];
        if (!jobRoute || jobRoute.routeName === routeName) return null;
        return job.status === 'pending' ? (
          <Row key={job.id} accessible gap="xs" style={[styles.pill, styles.pendingPill]}>
            <ActivityIndicator color={colors.accent} />
            <Text variant="badge">
              {isOnline ? `Creating your ${jobRoute.noun}…` : 'Waiting for a connection…'}
            </Text>
          </Row>
        ) : (
          <Row key={job.id} gap="xs" style={styles.pill}>
            <Text variant="badge">{upperFirst(jobRoute.noun)} didn’t finish</Text>
            <IconButton
              icon={RefreshCwIcon}
              label={`Retry ${jobRoute.noun}`}
              isDisabled={!isOnline}
              onPress={() => dispatch(retryJob(job)).catch(showErrorToast)}
            />
            <IconButton
              icon={XIcon}
              label={`Discard ${jobRoute.noun}`}
              onPress={() => dispatch(dismissJob(job)).catch(showErrorToast)}
            />
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  pill: {
    minHeight: sizes.chip,
    padding: spacing.xxs,
    paddingLeft: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.chip,
    boxShadow: floatingShadow,
  },
  pendingPill: { paddingRight: spacing.md, pointerEvents: 'none' },
});
