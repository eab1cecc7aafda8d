import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { MoonIcon, SunIcon } from '../../components/icons';
import { CheckboxRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { showErrorToast, showToast } from '../../components/Toast';
import { colors, illustrationColors } from '../../config/theme';
import type { CalendarDate } from '../../domain/calendarDate';
import type { RoutineSlot, RoutineStep } from '../../domain/entities';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { toggleRoutineStep } from '../../store/routineThunks';
import { selectRoutineDay } from '../../store/selectors';

const SLOT_HEADINGS = {
  morning: { title: 'Morning', accessory: <SunIcon size={20} color={colors.warning} /> },
  evening: { title: 'Evening', accessory: <MoonIcon size={20} color={illustrationColors.sky} /> },
};

/** Selects its own tick, so that ticking one step renders no other. */
function StepRow({ step, date }: { step: RoutineStep; date: CalendarDate }): ReactNode {
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const isTicked = useAppSelector(
    state => selectRoutineDay(state, date)?.stepIds.includes(step.id) ?? false,
  );

  async function toggleStep(): Promise<void> {
    const isDayComplete = await dispatch(toggleRoutineStep(step.id, date));
    if (isDayComplete) {
      haptics.playSuccess();
      showToast({ type: 'success', title: 'That’s everything for today' });
    }
  }

  return (
    <CheckboxRow
      title={step.text}
      subtitle={step.reason}
      isChecked={isTicked}
      onToggle={() => toggleStep().catch(showErrorToast)}
    />
  );
}

export function StepList({
  slot,
  steps,
  date,
}: {
  slot: RoutineSlot;
  steps: RoutineStep[];
  date: CalendarDate;
}): ReactNode {
  return (
    <Section {...SLOT_HEADINGS[slot]}>
      <ListCard>
        {steps
          .filter(step => step.slot === slot)
          .map(step => (
            <StepRow key={step.id} step={step} date={date} />
          ))}
      </ListCard>
    </Section>
  );
}
