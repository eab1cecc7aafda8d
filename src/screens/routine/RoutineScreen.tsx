import { clamp, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { CircleCheckIcon, LockIcon } from '../../components/icons';
import { RoutineIllustration } from '../../components/illustrations/illustrations';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { ReminderSettings } from '../../components/ReminderSettings';
import { ScanButton } from '../../components/ScanButton';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row, Stack } from '../../components/Stack';
import { showErrorToast } from '../../components/Toast';
import { countDaysBetween } from '../../domain/calendarDate';
import type { RoutinePlan } from '../../domain/entities';
import { formatCount } from '../../domain/formatting';
import {
  DAYS_PER_WEEK,
  getNextUnlock,
  getRoutineWeek,
  getVisibleSteps,
  ROUTINE_WEEK_COUNT,
} from '../../domain/routine/schedule';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { buildRoutinePlan } from '../../store/routineThunks';
import { selectLatestAnalysis, selectRoutinePlan } from '../../store/selectors';
import { RebuildOffer } from './RebuildOffer';
import { StepList } from './StepList';
import { StreakCard } from './StreakCard';

function Routine({ plan }: { plan: RoutinePlan }): ReactNode {
  const today = useToday();
  const steps = getVisibleSteps(plan, today);
  const nextUnlock = getNextUnlock(plan, today);
  const elapsedWeeks = (countDaysBetween(plan.startDate, today) + 1) / DAYS_PER_WEEK;
  return (
    <>
      <RebuildOffer plan={plan} />
      <Section title={`Week ${getRoutineWeek(plan, today)} of ${ROUTINE_WEEK_COUNT}`}>
        <Row gap="xxs">
          {range(ROUTINE_WEEK_COUNT).map(weekIndex => (
            <Stack key={weekIndex} isFlexible>
              <ProgressBar fraction={clamp(elapsedWeeks - weekIndex, 0, 1)} />
            </Stack>
          ))}
        </Row>
        <StreakCard today={today} />
      </Section>
      <StepList slot="morning" steps={steps} date={today} />
      <StepList slot="evening" steps={steps} date={today} />
      <Stack>
        {nextUnlock ? (
          <Notice
            icon={LockIcon}
            title={`New ${nextUnlock.step.slot} step in ${formatCount(nextUnlock.dayCount, 'day')}`}
            message={nextUnlock.step.text}
          />
        ) : (
          <Notice
            icon={CircleCheckIcon}
            iconColor="success"
            title="Every step is unlocked"
            message="Keep going, and scan again to see your glow level change."
          />
        )}
        <ReminderSettings />
      </Stack>
    </>
  );
}

function MissingRoutine(): ReactNode {
  const dispatch = useAppDispatch();
  const analysis = useAppSelector(selectLatestAnalysis);
  return (
    <EmptyState
      illustration={<RoutineIllustration />}
      title="No routine yet"
      message="Your scan builds a 4-week plan of small morning and evening steps."
    >
      {analysis ? (
        <Button
          label="Build my routine"
          onPress={() => dispatch(buildRoutinePlan(analysis)).catch(showErrorToast)}
        />
      ) : (
        <ScanButton />
      )}
    </EmptyState>
  );
}

export function RoutineScreen(): ReactNode {
  const plan = useAppSelector(selectRoutinePlan);
  return (
    <ScrollScreen title="Routine" needsConnection={!plan}>
      {plan ? <Routine plan={plan} /> : <MissingRoutine />}
    </ScrollScreen>
  );
}
