import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AppliedItem } from '../../../contract/generate';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { NamedSwatches } from '../../components/Swatch';
import { Text } from '../../components/Text';
import { spacing } from '../../config/theme';

export function AppliedList({ items }: { items: AppliedItem[] }): ReactNode {
  return (
    <View style={styles.list}>
      <Section title="Recreate this look">
        {items.map(({ area, description, colors }) => (
          <Card key={area} gap="xs">
            <Text variant="label">{capitalize(area)}</Text>
            <Text color="textSecondary">{description}</Text>
            <NamedSwatches swatches={colors} />
          </Card>
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.sm, paddingTop: spacing.md },
});
