import { meanBy } from 'es-toolkit';
import { findGap, getRowRuns } from '../../../imaging/runs';
import { getLinearSpace } from '../../../imaging/series';
import type { Body } from '../body/Body';
import { getLevelY } from '../body/Figure';

const THIGH_LEVELS = getLinearSpace(1.25, 1.65, 12);
/** In breadths from the midline. */
const MAX_GAP_OFFSET = 0.25;
const MAX_SPLIT_ROW_FRACTION = 0.25;

/** Clothes of one color are a dress only if the photo shows them spanning both thighs. */
export function isWearingDress(model: Body): boolean {
  const { image, masks, hipCenter, breadthPx, getTopHemY } = model;
  const ys = THIGH_LEVELS.map(level => getLevelY(model, level)).filter(y => y < image.height - 1);
  if (getTopHemY || ys.length === 0) return false;
  const splitRowFraction = meanBy(ys, y =>
    findGap(getRowRuns(masks.clothes, y), hipCenter.x, MAX_GAP_OFFSET * breadthPx) ? 1 : 0,
  );
  return splitRowFraction <= MAX_SPLIT_ROW_FRACTION;
}
