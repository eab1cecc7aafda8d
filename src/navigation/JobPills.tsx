import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { colors, floatingShadow, radii, sizes, spacing } from '../config/theme';
import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline } from '../store/selectors';
import { JOB_ROUTES } from './jobRoutes';

/** Clears the tab bar and a main button above it. */
const BOTTOM_OFFSET = sizes.tabBarGap + sizes.tabBar + sizes.button + spacing.lg;

/** A floating pill for each running job whose own screen is not showing. Touches pass through it. */
export function JobPills({ routeName }: { routeName: string | undefined }): ReactNode {
  const jobs = useAppSelector(state => state.records.jobs);
  const isOnline = useAppSelector(selectIsOnline);
  const { bottom } = useSafeAreaInsets();

  return (
    <Stack gap="xs" style={[styles.container, { bottom: bottom + BOTTOM_OFFSET }]}>
      {Object.values(jobs).map(({ id, status, input }) => {
        const jobRoute = JOB_ROUTES[input.kind];
        if (status !== 'pending' || !jobRoute || jobRoute.routeName === routeName) return null;
        return (
          <Row key={id} accessible gap="xs" style={styles.pill}>
            <ActivityIndicator color={colors.textInverse} />
            <Text variant="badge" color="textInverse">
              {isOnline ? `Creating your ${jobRoute.noun}…` : 'Waiting for a connection…'}
            </Text>
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.sm,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  pill: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
  },
});
