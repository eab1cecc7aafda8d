import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, type ColorToken } from '../config/theme';
import type { Icon } from './icons';
import { Row } from './Stack';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  icon?: Icon;
  tone?: Extract<ColorToken, 'chip' | 'text' | 'success' | 'warning' | 'accent'>;
}

export function Badge({ label, icon: BadgeIcon, tone = 'chip' }: BadgeProps): ReactNode {
  const color = tone === 'chip' ? 'text' : 'textInverse';
  return (
    <Row gap="xxs" style={[styles.badge, { backgroundColor: colors[tone] }]}>
      {BadgeIcon && <BadgeIcon size={13} strokeWidth={2.5} color={colors[color]} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
  },
});
