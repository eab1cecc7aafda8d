import { WEEKLY_LIMITS, type AllowanceStatus } from '../../contract/allowance';
import type { GenerateRequest, GenerateResponse } from '../../contract/generate';
import { APPLIED_ITEMS, CATALOG, COLORS, SALON_CARD, SELFIE_ANALYSIS } from './responses';

/** Canned responses with a counted allowance. test/emulator covers the real functions. */
export function createFakeApi(initialAllowance: Partial<AllowanceStatus> = {}) {
  const allowance: AllowanceStatus = {
    isSubscriber: false,
    freeAnalysesRemaining: 1,
    remainingCounts: WEEKLY_LIMITS,
    resetsAt: '2027-01-11T00:00:00.000Z',
    ...initialAllowance,
  };
  const checkSafety = jest.fn((): 'pass' | 'fail' => 'pass');

  async function generateImage({ kind }: GenerateRequest): Promise<GenerateResponse> {
    if (checkSafety() === 'fail' && checkSafety() === 'fail') {
      return { status: 'rejected', allowance: { ...allowance } };
    }
    if (kind !== 'tryOn') {
      allowance.remainingCounts = {
        ...allowance.remainingCounts,
        [kind]: allowance.remainingCounts[kind] - 1,
      };
    }
    return {
      status: 'passed',
      image: `generated ${kind}`,
      allowance: { ...allowance },
      salonCard: kind === 'hair' ? SALON_CARD : undefined,
      appliedItems: kind === 'bestLook' ? APPLIED_ITEMS : undefined,
    };
  }

  return {
    checkSafety,
    generateImage: jest.fn(generateImage),
    analyzeSelfie: jest.fn(async () => {
      allowance.freeAnalysesRemaining = 0;
      return SELFIE_ANALYSIS;
    }),
    analyzeGarment: jest.fn(async ({ category = 'top' }) => ({
      verdict: 'suits',
      tweak: 'Tuck it into olive trousers.',
      category,
      dominantColors: [COLORS.teal],
    })),
    getCatalog: jest.fn(async () => CATALOG),
    getAllowance: jest.fn(async () => ({ ...allowance })),
    submitReceipt: jest.fn(async () => {
      allowance.isSubscriber = true;
      return { ...allowance };
    }),
  };
}
