import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { HairCut } from '../../../contract/catalog';
import { hairParamsSchema } from '../../../contract/generate';
import type { HairColor } from '../../../contract/hairColors';
import { GenerateButton } from '../../components/GenerateButton';
import { SwitchRow } from '../../components/ListRow';
import { Screen, useContentStyle } from '../../components/Screen';
import { colors, spacing } from '../../config/theme';
import type { HairGeneration } from '../../domain/entities';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGenerateMutation } from '../../hooks/useGenerateMutation';
import type { AnalysisReading } from '../../hooks/useLatestAnalysis';
import { ColorChips } from './ColorChips';
import { CutBrowser } from './CutBrowser';
import { SelectionPreview } from './SelectionPreview';
import { SelfieButton } from './SelfieButton';

/** On a shorter window, pinned color chips would leave too little room for the cuts. */
const MIN_PINNING_HEIGHT = 780;

export function HairStudio({ analysis }: { analysis: AnalysisReading }): ReactNode {
  const navigation = useAppNavigation();
  const generate = useGenerateMutation();
  const contentStyle = useContentStyle(true);
  const { height, fontScale } = useWindowDimensions();
  const canPinColors = height / fontScale >= MIN_PINNING_HEIGHT;
  const [chosenCut, setChosenCut] = useState<HairCut>();
  const [color, setColor] = useState<HairColor>();
  const [keepCut, setKeepCut] = useState(false);

  const cut = keepCut ? undefined : chosenCut;
  const generation: HairGeneration = {
    kind: 'hair',
    title: [cut?.name, color?.name].filter(Boolean).join(' in '),
    sourceAnalysisId: analysis.id,
    // A color without a cut keeps the user's cut, whatever the switch says.
    params: { cutId: cut?.id ?? null, colorId: color?.id ?? null, keepCut: !cut },
  };
  const hasSelection = hairParamsSchema.safeParse(generation.params).success;

  function generateHair(): void {
    generate.mutate(generation, {
      onSuccess: isStarted => isStarted && navigation.navigate('HairPreview', { generation }),
    });
  }

  return (
    <Screen
      title="Hair Studio"
      needsConnection
      actions={<SelfieButton />}
      footer={
        <GenerateButton
          kind="hair"
          isDisabled={!hasSelection}
          isBusy={generate.isPending}
          onPress={generateHair}
        />
      }
    >
      <ScrollView
        contentContainerStyle={[contentStyle, styles.content]}
        stickyHeaderIndices={canPinColors ? [1] : []}
      >
        <SelectionPreview cut={cut} color={color} analysis={analysis}>
          <SwitchRow title="Keep my cut" isOn={keepCut} onChange={setKeepCut} />
        </SelectionPreview>
        <View style={styles.colors}>
          <ColorChips undertone={analysis.undertone} selectedColor={color} onChange={setColor} />
        </View>
        <CutBrowser
          faceShape={analysis.faceShape}
          colorId={generation.params.colorId}
          selectedCut={cut}
          isDisabled={keepCut}
          onChange={setChosenCut}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  colors: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    backgroundColor: colors.page,
  },
});
