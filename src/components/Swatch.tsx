import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Color } from '../../contract/color';
import { colors, radii } from '../config/theme';
import { Row } from './Stack';
import { Text } from './Text';

/** A disc of `hex`, outlined so that dark colors show on the dark page. */
export function Swatch({ hex, size }: { hex: string; size: number }): ReactNode {
  return <View style={[styles.swatch, { width: size, height: size, backgroundColor: hex }]} />;
}

export function SelectableSwatch({
  hex,
  isSelected,
}: {
  hex: string;
  isSelected: boolean;
}): ReactNode {
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      <Swatch hex={hex} size={38} />
    </View>
  );
}

export function NamedSwatches({ swatches }: { swatches: Color[] }): ReactNode {
  if (swatches.length === 0) return null;
  return (
    <Row isWrapping>
      {uniqBy(swatches, swatch => swatch.name).map(({ name, hex }) => (
        <Row key={name} gap="xs">
          <Swatch hex={hex} size={22} />
          <Text color="textSecondary">{name}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 3, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.page },
  selectedRing: { borderColor: colors.text },
  swatch: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.outline },
});
