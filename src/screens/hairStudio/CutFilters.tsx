import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hairLengthSchema, hairTextureSchema } from '../../../contract/catalog';
import { Chip } from '../../components/Chip';
import { HorizontalList } from '../../components/HorizontalList';
import { colors, spacing } from '../../config/theme';
import type { CutFilter } from '../../domain/hairCuts';

export function CutFilters({
  filter,
  onChange,
}: {
  filter: CutFilter;
  onChange: (filter: CutFilter) => void;
}): ReactNode {
  function renderChips(field: 'length' | 'texture', options: readonly string[]): ReactNode {
    return options.map(option => (
      <Chip
        key={option}
        label={capitalize(option)}
        isSelected={filter[field] === option}
        onPress={() => onChange({ ...filter, [field]: filter[field] === option ? null : option })}
      />
    ));
  }

  return (
    <HorizontalList>
      {renderChips('length', hairLengthSchema.options)}
      <Chip
        label="Barber"
        isSelected={filter.isBarberOnly}
        onPress={() => onChange({ ...filter, isBarberOnly: !filter.isBarberOnly })}
      />
      <View style={styles.divider} />
      {renderChips('texture', hairTextureSchema.options)}
    </HorizontalList>
  );
}

const styles = StyleSheet.create({
  divider: { width: 1, marginVertical: spacing.sm, backgroundColor: colors.outline },
});
