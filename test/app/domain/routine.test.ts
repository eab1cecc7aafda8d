import fc from 'fast-check';
import {
  addCalendarDays,
  countDaysBetween,
  getCalendarDate,
} from '../../../src/domain/calendarDate';
import { buildRoutineSteps } from '../../../src/domain/routine/buildRoutineSteps';
import { getWeeklyReminders } from '../../../src/domain/routine/reminders';
import {
  createRoutineDay,
  getNextUnlock,
  getRoutineWeek,
  getVisibleSteps,
} from '../../../src/domain/routine/schedule';
import { getStreak } from '../../../src/domain/routine/streak';
import { createAnalysis, createRoutinePlan } from '../../fakes/records';

fc.configureGlobal({ seed: 20270107 });

const PLAN = createRoutinePlan('2027-03-10');
const timeArbitrary = fc.date({
  min: new Date(2026, 0, 1),
  max: new Date(2030, 0, 1),
  noInvalidDate: true,
});
const dateArbitrary = timeArbitrary.map(getCalendarDate);

function createDay(date, utcOffsetHours = 0) {
  return { date, utcOffsetMinutes: 60 * utcOffsetHours };
}

function getConsecutiveDays(lastDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    createDay(addCalendarDays(lastDate, -index)),
  );
}

describe('plan', () => {
  test.each([
    [-1, 1],
    [0, 1],
    [6, 1],
    [7, 2],
    [20, 3],
    [21, 4],
    [400, 4],
  ])('day %i is in week %i', (dayOffset, expectedWeek) => {
    expect(getRoutineWeek(PLAN, addCalendarDays(PLAN.startDate, dayOffset))).toBe(expectedWeek);
  });

  test('week 1 has two steps in each slot and later weeks add one in alternating slots', () => {
    const getSlots = week =>
      PLAN.steps.filter(step => step.unlockWeek === week).map(step => step.slot);
    expect([1, 2, 3, 4].map(getSlots)).toEqual([
      ['morning', 'morning', 'evening', 'evening'],
      ['morning'],
      ['evening'],
      ['morning'],
    ]);
  });

  test.each([
    ['shine', 'blot'],
    ['brows', 'brush-brows'],
    ['hair', 'protect-hair'],
  ])('a weak %s factor puts %s in week 1', (factorId, expectedStepId) => {
    const steps = buildRoutineSteps(
      createAnalysis('analysis', { glowFactors: [{ id: factorId, label: '', score: 10 }] }),
    );
    expect(steps).toContainEqual(expect.objectContaining({ id: expectedStepId, unlockWeek: 1 }));
  });

  test('getNextUnlock counts the days to the next week', () => {
    expect(getNextUnlock(PLAN, '2027-03-16')).toMatchObject({
      dayCount: 1,
      step: { unlockWeek: 2 },
    });
  });

  test('the steps of week 1 do not complete a day in week 2', () => {
    const stepIds = getVisibleSteps(PLAN, PLAN.startDate).map(step => step.id);
    expect(createRoutineDay(PLAN, '2027-03-16', stepIds).isComplete).toBe(true);
    expect(createRoutineDay(PLAN, '2027-03-17', stepIds).isComplete).toBe(false);
  });
});

describe('calendar dates', () => {
  test('getCalendarDate returns the local date when the UTC date is already the next', () => {
    expect(getCalendarDate(new Date('2027-01-08T03:00:00Z'))).toBe('2027-01-07');
  });

  test('any two times on consecutive local days around a daylight saving change are one day apart', () => {
    const hourArbitrary = fc.nat(23);
    const dayArbitrary = fc.constantFrom([2, 13], [2, 14], [10, 6], [10, 7]);
    fc.assert(
      fc.property(
        dayArbitrary,
        hourArbitrary,
        hourArbitrary,
        ([month, day], firstHour, secondHour) => {
          const firstDate = getCalendarDate(new Date(2027, month, day, firstHour));
          const secondDate = getCalendarDate(new Date(2027, month, day + 1, secondHour));
          expect(countDaysBetween(firstDate, secondDate)).toBe(1);
        },
      ),
    );
  });
});

describe('getStreak', () => {
  const lengthArbitrary = fc.integer({ min: 1, max: 400 });

  test.each([
    ['today', 0],
    ['yesterday', -1],
    ['tomorrow, as after travelling west', 1],
  ])('counts a run that ends %s', (_name, dayOffset) => {
    fc.assert(
      fc.property(dateArbitrary, lengthArbitrary, (today, dayCount) => {
        expect(
          getStreak(
            getConsecutiveDays(addCalendarDays(today, dayOffset), dayCount),
            createDay(today),
          ).current,
        ).toBe(dayCount);
      }),
    );
  });

  test.each([
    ['Los Angeles to Sydney', -8, 11, 2],
    ['New York to London', -5, 0, 1],
  ])(
    'a date without ticks on a journey from %s (UTC%i to %i) leaves a streak of %i',
    (_name, departureOffset, arrivalOffset, expected) => {
      const arrivalDay = createDay('2027-01-09', arrivalOffset);
      expect(
        getStreak([createDay('2027-01-07', departureOffset), arrivalDay], arrivalDay).current,
      ).toBe(expected);
    },
  );

  test('is 0 after a missed day and keeps the best run', () => {
    fc.assert(
      fc.property(
        dateArbitrary,
        lengthArbitrary,
        lengthArbitrary,
        (today, dayCount, missedCount) => {
          const lastCompleteDate = addCalendarDays(today, -1 - missedCount);
          expect(
            getStreak(getConsecutiveDays(lastCompleteDate, dayCount), createDay(today)),
          ).toEqual({
            current: 0,
            best: dayCount,
            lastCompleteDate,
          });
        },
      ),
    );
  });
});

test('getWeeklyReminders returns the next Monday, Wednesday and Friday at the chosen time', () => {
  fc.assert(
    fc.property(timeArbitrary, now => {
      const times = getWeeklyReminders('07:45', now).map(reminder => reminder.firstTime);
      expect(times.map(time => [time.getDay(), time.getHours(), time.getMinutes()])).toEqual(
        [1, 3, 5].map(weekday => [weekday, 7, 45]),
      );
      expect(
        times.every(
          time => time > now && countDaysBetween(getCalendarDate(now), getCalendarDate(time)) <= 7,
        ),
      ).toBe(true);
    }),
  );
});
