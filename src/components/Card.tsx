import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { Stack, type StackProps } from './Stack';

export function Card({ style, ...props }: StackProps): ReactNode {
  return <Stack style={[styles.card, style]} {...props} />;
}

/** A card of rows that bring their own vertical padding. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card gap="none" style={styles.listCard}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.card },
  listCard: { paddingVertical: spacing.xxs },
});
