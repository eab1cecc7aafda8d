import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PICTURE_SIZE = 68;

interface PictureTileProps {
  label: string;
  /** Visible text under the picture. */
  caption?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** An icon, or a picture that fills its parent. */
  children: ReactNode;
}

/** One choice in a row of small square pictures. */
export function PictureTile({
  label,
  caption,
  isSelected,
  isDisabled,
  onPress,
  children,
}: PictureTileProps): ReactNode {
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <View style={[styles.picture, isSelected && styles.selectedPicture]}>{children}</View>
      </View>
      {caption !== undefined && (
        <Text variant="badge" color={isSelected ? 'text' : 'textMuted'}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.xxs },
  frame: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.card },
  selectedFrame: { padding: 2, borderWidth: 2, borderColor: colors.text },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.chip,
  },
  selectedPicture: { borderRadius: radii.thumbnail },
});
