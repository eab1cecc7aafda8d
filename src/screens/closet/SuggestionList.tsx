import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Canvas } from '../../components/illustrations/Canvas';
import { GarmentShape } from '../../components/illustrations/GarmentShape';
import { ScrollContent } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { illustrationColors, radii, spacing } from '../../config/theme';
import { formatCount } from '../../domain/formatting';
import { useAppSelector } from '../../hooks/useStore';
import { selectSuggestions } from '../../store/selectors';
import { ClosetEmptyState } from './ClosetEmptyState';
import { ClosetStatus } from './ClosetStatus';

export function SuggestionList({ addButton }: { addButton: ReactNode }): ReactNode {
  const suggestions = useAppSelector(selectSuggestions);
  return (
    <ScrollContent>
      <ClosetStatus />
      {suggestions.length === 0 ? (
        <ClosetEmptyState
          title="No gaps to fill"
          message="No new piece in your best colors would make another outfit right now."
        >
          {addButton}
        </ClosetEmptyState>
      ) : (
        <Stack gap="xs">
          {suggestions.map(
            ({ id, description, category, colorHex, newOutfitCount, isMissingCategory }) => (
              <Card key={id} accessible gap="md" style={styles.suggestion}>
                <View style={styles.picture}>
                  <Canvas width={120} height={120}>
                    <GarmentShape
                      category={category}
                      fill={colorHex}
                      transform="translate(10 10)"
                    />
                  </Canvas>
                </View>
                <Stack gap="xxs" isFlexible>
                  <Text variant="button">{description}</Text>
                  <Text variant="label" color="success">
                    Makes {formatCount(newOutfitCount, 'new outfit')}
                  </Text>
                  <Text variant="caption" color="textMuted">
                    {isMissingCategory
                      ? 'Your closet has nothing of this kind.'
                      : 'One of your best colors.'}
                  </Text>
                </Stack>
              </Card>
            ),
          )}
        </Stack>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  suggestion: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  picture: {
    width: 80,
    height: 80,
    borderRadius: radii.thumbnail,
    backgroundColor: illustrationColors.stone,
  },
});
