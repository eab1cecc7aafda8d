import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { Badge, type BadgeProps } from './Badge';
import { CheckMark } from './CheckMark';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Props for the image inside a PhotoCard. */
export const CARD_IMAGE_PROPS = { style: StyleSheet.absoluteFill, transition: 300 };

interface PhotoCardProps {
  title: string;
  subtitle?: string;
  badge?: BadgeProps;
  aspectRatio: number;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** A compact button beside the title. */
  action?: ReactNode;
  /** The picture, which fills the top of the card. */
  children: ReactNode;
}

export function PhotoCard({
  title,
  subtitle,
  badge,
  aspectRatio,
  isSelected,
  isDisabled,
  onPress,
  action,
  children,
}: PhotoCardProps): ReactNode {
  return (
    <View style={styles.container}>
      <Touchable
        label={[title, subtitle, badge?.label].filter(Boolean).join(', ')}
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.card}
      >
        <View style={[styles.picture, { aspectRatio }]}>
          {children}
          <Row gap="xxs" style={styles.overlay}>
            <Row isFlexible>{badge && <Badge {...badge} />}</Row>
            {isSelected && <CheckMark isChecked />}
          </Row>
        </View>
        <Stack gap="none" style={[styles.texts, action !== undefined && styles.textsBesideAction]}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </Stack>
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectionRing]} />}
      </Touchable>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  action: { position: 'absolute', right: 0, bottom: 0 },
  textsBesideAction: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingRight: spacing.xxl,
  },
  card: { flexGrow: 1, borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.card },
  picture: { backgroundColor: colors.placeholder },
  overlay: { alignItems: 'flex-start', padding: spacing.xs },
  texts: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  selectionRing: { borderRadius: radii.card, borderWidth: 2, borderColor: colors.text },
});
