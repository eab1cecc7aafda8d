import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HorizontalList } from '../../components/HorizontalList';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { SelectableSwatch } from '../../components/Swatch';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, gradients, radii, spacing } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { FaceCutout } from './FaceCutout';

/** Surrounds the user's face with one color, as a color analyst does with cloth. */
export function DrapeScreen({ navigation, route }: ScreenProps<'Drape'>): ReactNode {
  const { analysisId, colorHex } = route.params;
  const { GradientView } = useServices();
  const analysis = useAppSelector(state => state.records.analyses[analysisId]);
  if (!analysis) return null;

  const swatches = [...analysis.bestColors, ...analysis.cautionColors];
  const isBestColor = analysis.bestColors.some(({ hex }) => hex === colorHex);
  return (
    <Screen
      title="Color drape"
      isModal
      footer={
        <>
          <Stack gap="xxs">
            <Text variant="title" isCentered>
              {swatches.find(({ hex }) => hex === colorHex)?.name}
            </Text>
            <Text color="textSecondary" isCentered>
              {isBestColor ? 'Wear it near your face.' : 'Use sparingly, away from your face.'}
            </Text>
          </Stack>
          <HorizontalList>
            <Row gap="none" style={styles.swatches}>
              {swatches.map(({ name, hex }) => (
                <Touchable
                  key={hex}
                  label={name}
                  aria-selected={hex === colorHex}
                  onPress={() => navigation.setParams({ colorHex: hex })}
                >
                  <SelectableSwatch hex={hex} isSelected={hex === colorHex} />
                </Touchable>
              ))}
            </Row>
          </HorizontalList>
        </>
      }
    >
      <View style={[styles.drape, { backgroundColor: colorHex }]}>
        <GradientView colors={gradients.fabricFolds} direction="horizontal" />
        <FaceCutout {...analysis} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  drape: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.xs,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  swatches: { flexGrow: 1, justifyContent: 'space-between' },
});
