import { memo, type ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { CheckboxRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/Toast';
import type { GlowStep } from '../../domain/entities';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { toggleGlowStep } from '../../store/analysisThunks';

const StepRow = memo(function StepRow({
  analysisId,
  step,
}: {
  analysisId: string;
  step: GlowStep;
}): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <CheckboxRow
      title={step.text}
      isChecked={step.done}
      onToggle={() => dispatch(toggleGlowStep(analysisId, step.id)).catch(showErrorToast)}
    />
  );
});

/** Selects the steps itself, so that a tick does not render the rest of the profile. */
export function GlowSteps({ analysisId }: { analysisId: string }): ReactNode {
  const steps = useAppSelector(state => state.records.analyses[analysisId]?.steps);
  return (
    <ListCard>
      {steps?.map(step => (
        <StepRow key={step.id} analysisId={analysisId} step={step} />
      ))}
    </ListCard>
  );
}
