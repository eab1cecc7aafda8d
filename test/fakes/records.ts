import { addCalendarDays, getCalendarDate, getMonthId } from '../../src/domain/calendarDate';
import type {
  Analysis,
  ClosetItem,
  GeneratedResult,
  RoutinePlan,
  TickMonth,
} from '../../src/domain/entities';
import { buildRoutineSteps } from '../../src/domain/routine/buildRoutineSteps';
import { createRoutineDay, getVisibleSteps } from '../../src/domain/routine/schedule';
import { COLORS, SALON_CARD, SELFIE_ANALYSIS } from './responses';

const CREATED_AT = '2027-01-04T09:00:00.000Z';

export const BODY_PHOTO = { path: 'body/photo.jpg', aspectRatio: 0.75, savedAt: CREATED_AT };

export function getDateFromToday(dayOffset: number) {
  return addCalendarDays(getCalendarDate(new Date()), dayOffset);
}

export function createAnalysis(id = 'analysis-1', changes: Partial<Analysis> = {}): Analysis {
  const steps = SELFIE_ANALYSIS.steps.map(step => ({ ...step, done: false, doneAt: null }));
  return {
    ...SELFIE_ANALYSIS,
    id,
    createdAt: CREATED_AT,
    steps,
    thumbnailPath: `analysis/${id}.jpg`,
    thumbnailAspectRatio: 0.75,
    ...changes,
  };
}

export function createResult(id = 'result-1', changes = {}): GeneratedResult {
  return {
    id,
    kind: 'hair',
    title: 'French Bob in Copper',
    sourceAnalysisId: 'analysis-1',
    params: { cutId: 'french-bob', colorId: 'copper', keepCut: false },
    createdAt: CREATED_AT,
    status: 'passed',
    imagePath: `result/${id}.jpg`,
    thumbnailPath: `result/${id}-thumbnail.jpg`,
    sourceThumbnailPath: `result/${id}-source.jpg`,
    sourcePath: 'upload/deleted.jpg',
    aspectRatio: 0.75,
    salonCard: SALON_CARD,
    appliedItems: [],
    ...changes,
  };
}

/** Returns a terracotta top labelled `id` that suits the default Analysis. */
export function createClosetItem(id: string, changes: Partial<ClosetItem> = {}): ClosetItem {
  return {
    id,
    imagePath: `closet/${id}.jpg`,
    thumbnailPath: `closet/${id}-thumbnail.jpg`,
    aspectRatio: 0.75,
    label: id,
    addedAt: CREATED_AT,
    verdict: 'suits',
    tweak: 'Add a cream scarf.',
    checkedAgainstAnalysisId: 'analysis-1',
    category: 'top',
    isCategoryCorrected: false,
    dominantColors: [COLORS.terracotta],
    ...changes,
  };
}

export function createUncheckedItem(id: string) {
  return createClosetItem(id, {
    verdict: null,
    tweak: null,
    checkedAgainstAnalysisId: null,
    category: null,
    dominantColors: [],
  });
}

export function createRoutinePlan(startDate: string): RoutinePlan {
  return {
    id: 'plan-1',
    startDate,
    analysisId: 'analysis-1',
    steps: buildRoutineSteps(createAnalysis()),
  };
}

/** Returns tick months in which every step is ticked on each of `dates`. */
export function createTickMonths(plan: RoutinePlan, dates: string[]) {
  const tickMonths: Record<string, TickMonth> = {};
  for (const date of dates) {
    const day = createRoutineDay(
      plan,
      date,
      getVisibleSteps(plan, date).map(step => step.id),
    );
    tickMonths[getMonthId(date)] = { ...tickMonths[getMonthId(date)], [date]: day };
  }
  return tickMonths;
}

/** Returns 200 closet items, 2,000 history entries and three years of ticks up to yesterday. */
export function createFullData() {
  const categories = [
    'top',
    'trousers',
    'top',
    'skirt',
    'outerwear',
    'top',
    'dress',
    'shoes',
    'shorts',
    'accessory',
  ] as const;
  const colors = Object.values(COLORS);
  const getCreatedAt = (index: number) =>
    new Date(Date.parse(CREATED_AT) - index * 86_400_000).toISOString();
  const routinePlan = createRoutinePlan(getDateFromToday(-1096));
  return {
    analyses: Array.from({ length: 1000 }, (_, index) =>
      createAnalysis(`analysis-${index + 1}`, { createdAt: getCreatedAt(index) }),
    ),
    results: Array.from({ length: 1000 }, (_, index) =>
      createResult(`result-${index + 1}`, { createdAt: getCreatedAt(index) }),
    ),
    closetItems: Array.from({ length: 200 }, (_, index) =>
      createClosetItem(`item-${index + 1}`, {
        category: categories[index % categories.length],
        dominantColors: [colors[index % colors.length]],
      }),
    ),
    routinePlan,
    tickMonths: createTickMonths(
      routinePlan,
      Array.from({ length: 1096 }, (_, index) => getDateFromToday(-1 - index)),
    ),
  };
}
