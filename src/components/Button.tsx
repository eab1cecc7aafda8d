import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, gradients, radii, sizes, spacing, type ColorToken } from '../config/theme';
import { useServices } from '../hooks/useServices';
import type { Icon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: Icon;
  /** Shown in a capsule after the label, such as the allowance left. */
  detail?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'textInverse',
  secondary: 'text',
  danger: 'textInverse',
  plain: 'textSecondary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: LeadingIcon,
  detail,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const { GradientView } = useServices();
  const isInactive = Boolean(isDisabled || isBusy);
  const color = isInactive ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      aria-busy={isBusy}
      disabled={isInactive}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isInactive && variant !== 'plain' && styles.secondary,
      ]}
    >
      {variant === 'primary' && !isInactive && (
        <GradientView colors={gradients.accent} direction="horizontal" />
      )}
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {LeadingIcon && !isBusy && (
        <View>
          <LeadingIcon size={20} color={colors[color]} />
        </View>
      )}
      <Text variant={variant === 'plain' ? 'label' : 'button'} color={color} isCentered>
        {label}
      </Text>
      {detail !== undefined && (
        <View style={styles.detail}>
          <Text variant="badge" color={color}>
            {detail}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: sizes.button / 2,
    overflow: 'hidden',
    opacity: 1,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.chip },
  danger: { backgroundColor: colors.danger },
  plain: { flexShrink: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  detail: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
});
