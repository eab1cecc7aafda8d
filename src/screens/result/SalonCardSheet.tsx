import { upperFirst } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { SalonCard } from '../../../contract/salonCard';
import { ChevronDownIcon, ChevronUpIcon, ScissorsIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { Swatch } from '../../components/Swatch';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import { formatHairLength } from '../../domain/hairCuts';
import { useBottomInset } from '../../hooks/useBottomInset';

function Detail({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible style={styles.detail}>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

export function SalonCardSheet({ cut, color }: SalonCard): ReactNode {
  const [isExpanded, setIsExpanded] = useState(true);
  const bottomPadding = { paddingBottom: useBottomInset() };
  const ToggleIcon = isExpanded ? ChevronDownIcon : ChevronUpIcon;
  return (
    <View style={[styles.sheet, !isExpanded && bottomPadding]}>
      <Touchable
        label="Salon card"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          icon={ScissorsIcon}
          title="Salon card"
          trailing={<ToggleIcon color={colors.text} />}
        />
      </Touchable>
      {isExpanded && (
        <ScrollView contentContainerStyle={[styles.content, bottomPadding]}>
          {cut && (
            <Stack gap="xs">
              <Text variant="section" role="heading">
                {cut.name}
              </Text>
              {cut.lengths.map(({ area, lengthCm }) => (
                <Detail key={area} label={upperFirst(area)} value={formatHairLength(lengthCm)} />
              ))}
              <Detail label="Layers" value={cut.layers} />
              <Detail label="Bangs" value={cut.bangs} />
              <Detail label="Texture" value={cut.texture} />
              <Detail label="Upkeep" value={cut.upkeep} />
            </Stack>
          )}
          {color && (
            <Stack gap="xs">
              <Row gap="xs">
                <Swatch hex={color.hex} size={24} />
                <Text variant="section" role="heading">
                  {color.name}
                </Text>
              </Row>
              <Detail
                label="Level"
                value={`${color.level}, from about ${color.currentLevel} now`}
              />
              <Detail label="Tone" value={color.tone} />
              <Detail label="Lightening" value={color.needsLightening ? 'Needed' : 'Not needed'} />
              <Detail label="Upkeep" value={color.upkeep} />
            </Stack>
          )}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '42%',
    paddingTop: spacing.xxs,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.gutter },
  detail: {
    alignItems: 'flex-start',
    paddingTop: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  label: { flex: 2 },
  value: { flex: 3 },
});
