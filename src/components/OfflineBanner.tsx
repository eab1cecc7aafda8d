import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { useAppSelector } from '../hooks/useStore';
import { WifiOffIcon } from './icons';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner(): ReactNode {
  const isOffline = useAppSelector(state => state.session.connection === 'offline');
  return (
    isOffline && (
      <Row accessible role="alert" aria-live="polite" gap="xs" style={styles.banner}>
        <WifiOffIcon size={16} color={colors.warning} />
        <Text variant="label" style={styles.title}>
          Offline
        </Text>
        <Text variant="caption" color="textSecondary">
          Saved items still work.
        </Text>
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.chip,
  },
  title: { flexShrink: 0 },
});
