import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Undertone } from '../../../contract/color';
import { HAIR_COLORS, type HairColorId } from '../../../contract/hairColors';
import { HorizontalList } from '../../components/HorizontalList';
import { SparklesIcon } from '../../components/icons';
import { Row, Stack } from '../../components/Stack';
import { SelectableSwatch } from '../../components/Swatch';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../config/theme';

interface ColorChipsProps {
  undertone: Undertone;
  selectedColorId: HairColorId | null;
  /** Shown opposite the heading. */
  accessory: ReactNode;
  /** Receives null when the selected color is tapped again. */
  onChange: (colorId: HairColorId | null) => void;
}

const SUITS_ICON = <SparklesIcon size={12} color={colors.success} />;

export function ColorChips({
  undertone,
  selectedColorId,
  accessory,
  onChange,
}: ColorChipsProps): ReactNode {
  const [suitingColors, otherColors] = partition(HAIR_COLORS, color =>
    color.undertones.includes(undertone),
  );
  return (
    <Stack gap="none">
      <Row gap="xs" isWrapping style={styles.header}>
        <Row gap="xxs">
          <Text variant="label" role="heading" style={styles.heading}>
            Color
          </Text>
          {SUITS_ICON}
          <Text variant="caption" color="textMuted">
            Suits you
          </Text>
        </Row>
        {accessory}
      </Row>
      <HorizontalList>
        {[...suitingColors, ...otherColors].map(color => {
          const isSelected = color.id === selectedColorId;
          const isSuiting = suitingColors.includes(color);
          return (
            <Touchable
              key={color.id}
              label={isSuiting ? `${color.name}, suits your undertone` : color.name}
              aria-selected={isSelected}
              onPress={() => onChange(isSelected ? null : color.id)}
              style={styles.chip}
            >
              <View>
                <SelectableSwatch hex={color.hex} isSelected={isSelected} />
                {isSuiting && <View style={styles.mark}>{SUITS_ICON}</View>}
              </View>
              <Text variant="caption" color={isSelected ? 'text' : 'textMuted'}>
                {color.name}
              </Text>
            </Touchable>
          );
        })}
      </HorizontalList>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, alignContent: 'center', justifyContent: 'space-between' },
  heading: { marginRight: spacing.xxs },
  chip: { minWidth: 58, alignItems: 'center', gap: spacing.xxs },
  mark: {
    position: 'absolute',
    top: 0,
    right: -spacing.xxs,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
});
