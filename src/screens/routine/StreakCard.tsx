import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { FlameIcon, TrophyIcon } from '../../components/icons';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../config/theme';
import { addCalendarDays, type CalendarDate } from '../../domain/calendarDate';
import { DAYS_PER_WEEK } from '../../domain/routine/schedule';
import { useAppSelector } from '../../hooks/useStore';
import { selectRoutineDay, selectStreak } from '../../store/selectors';

const DayMark = memo(function DayMark({
  date,
  isToday,
}: {
  date: CalendarDate;
  isToday: boolean;
}): ReactNode {
  const isComplete = useAppSelector(state => selectRoutineDay(state, date)?.isComplete ?? false);
  const dayName = format(parseISO(date), 'EEEE');
  return (
    <Stack
      accessible
      aria-label={`${isToday ? 'Today' : dayName}, ${isComplete ? 'complete' : 'not complete'}`}
      gap="xxs"
      isFlexible
      style={[styles.day, isToday && styles.today]}
    >
      <Text variant="badge" color={isToday ? 'text' : 'textMuted'}>
        {dayName.charAt(0)}
      </Text>
      <CheckMark isChecked={isComplete} />
    </Stack>
  );
});

export function StreakCard({ today }: { today: CalendarDate }): ReactNode {
  const { current, best } = useAppSelector(state => selectStreak(state, today), shallowEqual);
  return (
    <Card>
      <Row gap="xs">
        <FlameIcon color={current > 0 ? colors.accentEnd : colors.textMuted} />
        <Text variant="section" style={styles.streak}>
          {current > 0 ? `${current}-day streak` : 'Start a streak'}
        </Text>
        {best > 0 && <Badge icon={TrophyIcon} label={`Best ${best}`} />}
      </Row>
      <Row gap="none">
        {range(1 - DAYS_PER_WEEK, 1).map(dayOffset => (
          <DayMark
            key={dayOffset}
            date={addCalendarDays(today, dayOffset)}
            isToday={dayOffset === 0}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  streak: { flex: 1 },
  day: { alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.card },
  today: { backgroundColor: colors.control },
});
