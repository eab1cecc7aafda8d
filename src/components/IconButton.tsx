import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import type { Icon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress: () => void;
  /** Visible text under the icon. */
  caption?: string;
  /** A small, bare icon with the same touch target, for a control that repeats in a list. */
  isCompact?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  caption,
  isCompact,
  isSelected,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      aria-selected={isSelected}
      style={styles.button}
    >
      <View
        style={[styles.disc, !isCompact && styles.filledDisc, isSelected && styles.selectedDisc]}
      >
        {isCompact ? (
          <ButtonIcon size={18} color={colors.textMuted} />
        ) : (
          <ButtonIcon size={22} color={isSelected ? colors.textInverse : colors.text} />
        )}
      </View>
      {caption !== undefined && (
        <Text variant="tab" color="textSecondary">
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xxs },
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filledDisc: { backgroundColor: colors.placeholder },
  selectedDisc: { backgroundColor: colors.text },
});
