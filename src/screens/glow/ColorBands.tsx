import { modeLrgb, modeRgb, useMode as registerColorMode, wcagContrast } from 'culori/fn';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Color } from '../../../contract/color';
import { ChevronRightIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing, type ColorToken } from '../../config/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';

registerColorMode(modeRgb);
registerColorMode(modeLrgb);

const MIN_TEXT_CONTRAST = 4.5;

/** Black reaches the minimum contrast on every color on which white does not. */
function getLabelColor(backgroundHex: string): ColorToken {
  return wcagContrast(backgroundHex, colors.text) >= MIN_TEXT_CONTRAST ? 'text' : 'photoPage';
}

interface ColorBandsProps {
  analysisId: string;
  swatches: Color[];
  /** Spoken after each color's name. */
  description: string;
}

export function ColorBands({ analysisId, swatches, description }: ColorBandsProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <View style={styles.bands}>
      {swatches.map(({ name, hex }) => (
        <Touchable
          key={hex}
          label={`${name}, ${description}`}
          onPress={() => navigation.navigate('Drape', { analysisId, colorHex: hex })}
          style={[styles.band, { backgroundColor: hex }]}
        >
          <Text variant="label" color={getLabelColor(hex)}>
            {name}
          </Text>
          <ChevronRightIcon size={18} color={colors[getLabelColor(hex)]} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bands: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  band: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
});
