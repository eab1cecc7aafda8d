import { CUT_PICTURES } from './cutPictures';

const DEFAULT_COLOR_ID = 'chestnut';

/** Returns the mannequin picture of a cut, or undefined if this app version lacks `cutId`. */
export function getCutPicture(cutId: string, colorId: string | null): number | undefined {
  return CUT_PICTURES[cutId]?.[colorId ?? DEFAULT_COLOR_ID];
}
