import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { HAIR_COLORS } from '../../../contract/hairColors';
import { GenerateButton } from '../../components/GenerateButton';
import { Screen, useContentStyle } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../config/theme';
import type { AnalysisReading, HairGeneration } from '../../domain/entities';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { useGenerateMutation } from '../../hooks/useGenerateMutation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { hairSelectionChanged } from '../../store/sessionSlice';
import { ColorChips } from './ColorChips';
import { ColorPreview } from './ColorPreview';
import { CutBrowser } from './CutBrowser';
import { SelfieButton } from './SelfieButton';

/** On a shorter window, pinned color chips would leave too little room for the cuts. */
const MIN_PINNING_HEIGHT = 780;
const KEEP_CUT_LABEL = 'Keep my cut';

export function HairStudio({ analysis }: { analysis: AnalysisReading }): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const generate = useGenerateMutation();
  const { data: catalog } = useCatalogQuery();
  const { cutId, colorId, keepCut } = useAppSelector(state => state.session.hairSelection);
  const contentStyle = useContentStyle(true);
  const { height, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  const cut = keepCut ? undefined : catalog?.cuts.find(({ id }) => id === cutId);
  const color = HAIR_COLORS.find(({ id }) => id === colorId);
  const hasSelection = Boolean(cut ?? color);

  function changeKeepCut(isOn: boolean): void {
    dispatch(hairSelectionChanged({ keepCut: isOn }));
    if (isOn) scrollRef.current?.scrollTo({ y: 0 });
  }

  function generateHair(): void {
    const generation: HairGeneration = {
      kind: 'hair',
      title: [cut?.name, color?.name].filter(Boolean).join(' in '),
      sourceAnalysisId: analysis.id,
      // A color without a cut keeps the user's cut, whatever the switch says.
      params: { cutId: cut?.id ?? null, colorId, keepCut: !cut },
    };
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
          caption={
            hasSelection
              ? `${cut?.name ?? 'Your own cut'} · ${color?.name ?? 'Your own color'}`
              : 'Pick a cut, a color or both'
          }
          isDisabled={!hasSelection}
          isBusy={generate.isPending}
          onPress={generateHair}
        />
      }
    >
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[contentStyle, styles.content]}
        stickyHeaderIndices={height / fontScale >= MIN_PINNING_HEIGHT ? [0] : []}
      >
        <View style={styles.colors}>
          <ColorChips
            undertone={analysis.undertone}
            selectedColorId={colorId}
            accessory={
              <Row gap="xs">
                <Text aria-hidden variant="label">
                  {KEEP_CUT_LABEL}
                </Text>
                <Switch label={KEEP_CUT_LABEL} isOn={keepCut} onChange={changeKeepCut} />
              </Row>
            }
            onChange={id => dispatch(hairSelectionChanged({ colorId: id }))}
          />
        </View>
        {keepCut && <ColorPreview color={color} undertone={analysis.undertone} />}
        <CutBrowser
          faceShape={analysis.faceShape}
          colorId={colorId}
          selectedCutId={cut?.id ?? null}
          isDisabled={keepCut}
          onChange={id => dispatch(hairSelectionChanged({ cutId: id }))}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingTop: 0 },
  colors: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
    backgroundColor: colors.page,
  },
});
