import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { RefreshCwIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { showErrorToast } from '../../components/Toast';
import type { RoutinePlan } from '../../domain/entities';
import { buildRoutineSteps } from '../../domain/routine/buildRoutineSteps';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { buildRoutinePlan } from '../../store/routineThunks';
import { selectLatestAnalysis, selectSettings } from '../../store/selectors';
import { updateSettings } from '../../store/settingsThunks';

/** Offers new steps when the latest Analysis would give other steps than `plan` has. */
export function RebuildOffer({ plan }: { plan: RoutinePlan }): ReactNode {
  const dispatch = useAppDispatch();
  const analysis = useAppSelector(selectLatestAnalysis);
  const { declinedRebuildAnalysisId } = useAppSelector(selectSettings);
  if (
    !analysis ||
    [plan.analysisId, declinedRebuildAnalysisId].includes(analysis.id) ||
    isEqual(buildRoutineSteps(analysis), plan.steps)
  ) {
    return null;
  }
  return (
    <Notice
      icon={RefreshCwIcon}
      title="Your new scan suggests other steps"
      message="Your week and your streak stay either way."
    >
      <Stack gap="none">
        <Button
          label="Rebuild my plan"
          variant="secondary"
          onPress={() => dispatch(buildRoutinePlan(analysis)).catch(showErrorToast)}
        />
        <Button
          label="Keep this plan"
          variant="plain"
          onPress={() =>
            dispatch(updateSettings({ declinedRebuildAnalysisId: analysis.id })).catch(
              showErrorToast,
            )
          }
        />
      </Stack>
    </Notice>
  );
}
