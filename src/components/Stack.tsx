import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../config/theme';
import { useHasRoomForColumns } from '../hooks/useHasRoomForColumns';

export interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

/** Lays out its children from top to bottom. */
export function Stack({ gap = 'sm', isFlexible, style, ...props }: StackProps): ReactNode {
  return (
    <View
      style={[gap !== 'none' && { gap: spacing[gap] }, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

/** Lays out its children from left to right, centered vertically. */
export function Row({
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactNode {
  return <Stack style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />;
}

/** A picture beside its text, or above it when the text is too large to share the width. */
export function AdaptiveRow(props: StackProps): ReactNode {
  return useHasRoomForColumns() ? <Row {...props} /> : <Stack {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
