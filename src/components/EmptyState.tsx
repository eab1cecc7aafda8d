import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../config/theme';
import { useHasRoomForColumns } from '../hooks/useHasRoomForColumns';
import { Stack } from './Stack';
import { Text } from './Text';

const ILLUSTRATION_HEIGHT_FRACTION = 0.26;

export interface EmptyStateProps {
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The actions that lead out of the empty state. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();
  // With large text, the illustration would push the action out of view.
  const hasLargeText = !useHasRoomForColumns();
  return (
    <Stack gap="gutter" style={styles.container}>
      {illustration && !hasLargeText ? (
        <View style={{ height: ILLUSTRATION_HEIGHT_FRACTION * height }}>{illustration}</View>
      ) : null}
      <Stack gap="xs">
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm },
});
