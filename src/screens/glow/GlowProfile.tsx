import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { WandSparklesIcon } from '../../components/icons';
import { ScanButton } from '../../components/ScanButton';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { DISCLAIMER_TEXT } from '../../config/documents';
import type { AnalysisReading } from '../../domain/entities';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectGlowChange } from '../../store/selectors';
import { ColorBands } from './ColorBands';
import { FaceShapeCard } from './FaceShapeCard';
import { GlowFactorsCard } from './GlowFactorsCard';
import { GlowLevelCard } from './GlowLevelCard';
import { GlowSteps } from './GlowSteps';
import { MakeupTipTabs } from './MakeupTipTabs';
import { ProfileSummary } from './ProfileSummary';
import { SuggestedCuts } from './SuggestedCuts';
import { UndertoneCard } from './UndertoneCard';

export function GlowProfile({
  analysis,
  isLatest = false,
}: {
  analysis: AnalysisReading;
  /** Adds the actions that work from the latest Analysis. */
  isLatest?: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const glowChange = useAppSelector(state => selectGlowChange(state, analysis));
  return (
    <>
      <Stack>
        <ProfileSummary {...analysis} />
        <GlowLevelCard glowLevel={analysis.glowLevel} glowChange={glowChange}>
          {isLatest && <ScanButton label="Scan again" variant="secondary" />}
        </GlowLevelCard>
      </Stack>
      <Section title="Your best colors" subtitle="Tap one to see it next to your face.">
        <ColorBands
          analysisId={analysis.id}
          swatches={analysis.bestColors}
          description="best color"
        />
      </Section>
      <Section title="Use sparingly">
        <ColorBands
          analysisId={analysis.id}
          swatches={analysis.cautionColors}
          description="use sparingly"
        />
      </Section>
      <Section title="Face shape">
        <FaceShapeCard {...analysis} />
      </Section>
      {isLatest && <SuggestedCuts faceShape={analysis.faceShape} />}
      <Section title="Undertone">
        <UndertoneCard {...analysis} />
      </Section>
      <Section title="Makeup and grooming">
        <MakeupTipTabs {...analysis} />
        {isLatest && (
          <Button
            label="See your best look"
            icon={WandSparklesIcon}
            variant="secondary"
            onPress={() => navigation.navigate('BestLook')}
          />
        )}
      </Section>
      <Section
        title="Behind your glow level"
        subtitle="It never rates your features or skin color."
      >
        <GlowFactorsCard factors={analysis.glowFactors} />
      </Section>
      <Section
        title="4 steps to raise it"
        subtitle="Tick them off. Your next scan measures the difference."
      >
        <GlowSteps analysisId={analysis.id} />
        {isLatest && <ScanButton label="Scan to see the change" />}
      </Section>
      <Text variant="caption" color="textMuted" isCentered>
        {DISCLAIMER_TEXT}
      </Text>
    </>
  );
}
