import { useState, type ReactNode } from 'react';
import type { HairCut } from '../../../contract/catalog';
import { hairParamsSchema } from '../../../contract/generate';
import type { HairColor } from '../../../contract/hairColors';
import { ListCard } from '../../components/Card';
import { GenerateButton } from '../../components/GenerateButton';
import { SwitchRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import type { Analysis, HairGeneration } from '../../domain/entities';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGenerateMutation } from '../../hooks/useGenerateMutation';
import { ColorChips } from './ColorChips';
import { CutBrowser } from './CutBrowser';
import { SelectionPreview } from './SelectionPreview';
import { SelfieButton } from './SelfieButton';

export function HairStudio({ analysis }: { analysis: Analysis }): ReactNode {
  const navigation = useAppNavigation();
  const generate = useGenerateMutation();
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
    <ScrollScreen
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
      <Stack>
        <ListCard>
          <SelectionPreview cut={cut} color={color} analysis={analysis} />
          <SwitchRow title="Keep my cut" isOn={keepCut} onChange={setKeepCut} />
        </ListCard>
        <ColorChips undertone={analysis.undertone} selectedColor={color} onChange={setColor} />
      </Stack>
      <CutBrowser
        faceShape={analysis.faceShape}
        colorId={generation.params.colorId}
        selectedCut={cut}
        isDisabled={keepCut}
        onChange={setChosenCut}
      />
    </ScrollScreen>
  );
}
