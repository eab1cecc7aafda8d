import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { CheckboxRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/Toast';
import { DISCLAIMER_TEXT } from '../../config/documents';
import type { Analysis } from '../../domain/entities';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { toggleGlowStep } from '../../store/analysisThunks';
import { selectGlowChange } from '../../store/selectors';
import { ColorBands } from './ColorBands';
import { FaceShapeCard } from './FaceShapeCard';
import { GlowLevelCard } from './GlowLevelCard';
import { MakeupTipTabs } from './MakeupTipTabs';
import { ProfileSummary } from './ProfileSummary';
import { UndertoneCard } from './UndertoneCard';

/** The cards are memoized on their own fields, so ticking a step does not render them again. */
export function GlowProfile({
  analysis,
  scanButton,
}: {
  analysis: Analysis;
  scanButton?: ReactNode;
}): ReactNode {
  const dispatch = useAppDispatch();
  const glowChange = useAppSelector(state => selectGlowChange(state, analysis));
  return (
    <>
      <ProfileSummary analysis={analysis} glowChange={glowChange} />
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
        <FaceShapeCard
          faceShape={analysis.faceShape}
          secondaryFaceShape={analysis.secondaryFaceShape}
          faceShapeDetails={analysis.faceShapeDetails}
        />
      </Section>
      <Section title="Undertone">
        <UndertoneCard
          undertone={analysis.undertone}
          undertoneDetails={analysis.undertoneDetails}
        />
      </Section>
      <Section title="Makeup and grooming">
        <MakeupTipTabs makeupTips={analysis.makeupTips} bestLookAdvice={analysis.bestLookAdvice} />
      </Section>
      <Section title="Glow level" subtitle="Only what you can change today. Never your features.">
        <GlowLevelCard
          glowLevel={analysis.glowLevel}
          glowFactors={analysis.glowFactors}
          glowChange={glowChange}
        />
      </Section>
      <Section
        title="4 steps to raise it"
        subtitle="Tick them off, then scan again to see the change."
      >
        <ListCard>
          {analysis.steps.map(step => (
            <CheckboxRow
              key={step.id}
              title={step.text}
              isChecked={step.done}
              onToggle={() => dispatch(toggleGlowStep(analysis.id, step.id)).catch(showErrorToast)}
            />
          ))}
        </ListCard>
        {scanButton}
      </Section>
      <Text variant="caption" color="textMuted" isCentered>
        {DISCLAIMER_TEXT}
      </Text>
    </>
  );
}
