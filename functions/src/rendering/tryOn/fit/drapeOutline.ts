import { clamp, lerp, smoothstep } from '../../../imaging/math';
import { getLinearSpace } from '../../../imaging/series';
import type { Body } from '../body/Body';
import { getLegSpan } from '../body/bodyRegions';
import { getLevelY } from '../body/Figure';
import {
  createOutline,
  createSpan,
  getCenter,
  getEdge,
  getHalfWidth,
  getOutermost,
  type Outline,
} from '../outline';

const HIP_LEVEL = 1.08;
/** The share of its spare width that a garment keeps above the hips, and the limit in breadths. */
const EASE = { share: 0.35, max: 0.04 };
/** Below 1, because a skirt hangs in folds and flares less than when it is spread out. */
const FLARE_EXPONENT = 0.7;
const LEG_CLEARANCE = 0.03;
const ROW_COUNT = 48;

// In torso lengths: below the neck, and below the hips.
const EASE_ONSET = [0.3, 0.7] as const;
const SWING_LENGTH = 0.6;

/** How far a skirt follows the legs instead of hanging from the hips. */
const SWING_FRACTION = 0.7;

/**
 * Returns the outline of a garment on `body`. It follows the body down to the hips, so that the
 * person's shape stays theirs, and then flares as `getGarmentHalfWidthPx` does, around both legs.
 */
export function drapeOutline(
  body: Body,
  topY: number,
  hemY: number,
  getGarmentHalfWidthPx: (y: number) => number,
): Outline {
  const hipY = getLevelY(body, HIP_LEVEL);
  const getFittedSpan: Outline = y => {
    const span = body.torso(y);
    const sparePx = EASE.share * (getGarmentHalfWidthPx(y) - getHalfWidth(span));
    const easePx =
      clamp(sparePx, 0, EASE.max * body.breadthPx) *
      smoothstep(...EASE_ONSET, (y - topY) / body.torsoLengthPx);
    return createSpan(side => getEdge(span, side) + side * easePx);
  };
  const hips = getFittedSpan(hipY);
  const getHangingSpan: Outline = y => {
    const legs = createSpan(side =>
      getOutermost(side, ...body.legs.map(leg => getEdge(getLegSpan(leg, y), side))),
    );
    const drop = smoothstep(0, SWING_LENGTH, (y - hipY) / body.torsoLengthPx);
    const centerX = lerp(getCenter(hips), getCenter(legs), SWING_FRACTION * drop);
    const halfWidthPx =
      getHalfWidth(hips) *
      (getGarmentHalfWidthPx(y) / getGarmentHalfWidthPx(hipY)) ** FLARE_EXPONENT;
    return createSpan(side =>
      getOutermost(
        side,
        centerX + side * halfWidthPx,
        getEdge(legs, side) + side * drop * LEG_CLEARANCE * body.breadthPx,
      ),
    );
  };
  const ys = getLinearSpace(topY, hemY, ROW_COUNT);
  return createOutline(
    ys,
    ys.map(y => (y <= hipY ? getFittedSpan(y) : getHangingSpan(y))),
    1,
  );
}
