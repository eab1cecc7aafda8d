import type { ReactNode } from 'react';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { DISCLAIMER_TEXT } from '../../config/documents';
import type { AnalysisReading } from '../../hooks/useLatestAnalysis';
import { useAppSelector } from '../../hooks/useStore';
import { selectGlowChange } from '../../store/selectors';
import { ColorBands } from './ColorBands';
import { FaceShapeCard } from './FaceShapeCard';
import { GlowFactorsCard } from './GlowFactorsCard';
import { GlowLevelCard } from './GlowLevelCard';
import { GlowSteps } from './GlowSteps';
import { MakeupTipTabs } from './MakeupTipTabs';
import { ProfileSummary } from './ProfileSummary';
import { UndertoneCard } from './UndertoneCard';

export function GlowProfile({
  analysis,
  scanButton,
}: {
  analysis: AnalysisReading;
  scanButton?: ReactNode;
}): ReactNode {
  const glowChange = useAppSelector(state => selectGlowChange(state, analysis));
  return (
    <>
      <Stack>
        <ProfileSummary {...analysis} />
        <GlowLevelCard glowLevel={analysis.glowLevel} glowChange={glowChange} />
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
      <Section title="Undertone">
        <UndertoneCard {...analysis} />
      </Section>
      <Section title="Makeup and grooming">
        <MakeupTipTabs {...analysis} />
      </Section>
      <Section
        title="Behind your glow level"
        subtitle="It never rates your features or skin color."
      >
        <GlowFactorsCard factors={analysis.glowFactors} />
      </Section>
      <Section
        title="4 steps to raise it"
        subtitle="Tick them off, then scan again to see the change."
      >
        <GlowSteps analysisId={analysis.id} />
        {scanButton}
      </Section>
      <Text variant="caption" color="textMuted" isCentered>
        {DISCLAIMER_TEXT}
      </Text>
    </>
  );
}
