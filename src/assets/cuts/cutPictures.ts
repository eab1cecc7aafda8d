export const CUT_PICTURES: Record<string, Record<string, number>> = {};
