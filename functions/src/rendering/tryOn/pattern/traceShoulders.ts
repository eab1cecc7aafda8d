import { clamp } from '../../../imaging/math';
import { getLinearSpace, interpolateSeries, smoothSeries } from '../../../imaging/series';
import { NECK_POSITION } from '../body/measureTorso';
import { SIDES } from '../outline';
import type { UpperPattern } from './Pattern';
import type { FlatGarment } from './straightenGarment';

// In chest half widths.
const SHOULDER_DROP = { typical: 0.2, max: 0.38 };
const STRAP_OVERLAP = 0.03;

export function traceShoulders(
  { rows, centerX, bottomY }: FlatGarment,
  halfWidthPx: number,
  hasSleeves: boolean,
): UpperPattern['getShoulderY'] {
  const getTopY = (position: number): number => {
    const x = centerX + position * halfWidthPx;
    const y = rows.findIndex(runs => runs.some(({ left, right }) => left <= x && x <= right));
    return y < 0 ? bottomY : y;
  };
  const positions = getLinearSpace(NECK_POSITION, 1, 12);
  const getDropPx = (position: number, drop: number): number =>
    (drop * halfWidthPx * (position - NECK_POSITION)) / (1 - NECK_POSITION);
  const [leftYs, rightYs] = SIDES.map(side => {
    const topYs = positions.map(position => getTopY(side * position));
    if (!hasSleeves) {
      // A line of typical slope that rests on the strap.
      const neckY =
        Math.min(
          ...topYs.map((y, index) => y - getDropPx(positions[index], SHOULDER_DROP.typical)),
        ) +
        STRAP_OVERLAP * halfWidthPx;
      return positions.map(position => neckY + getDropPx(position, SHOULDER_DROP.typical));
    }
    // The top edge, continued under a collar or a hood where it rises too steeply.
    const maxRisePx = getDropPx(positions[1], SHOULDER_DROP.max);
    for (let index = topYs.length - 4; index >= 0; index--) {
      topYs[index] = clamp(topYs[index], topYs[index + 1] - maxRisePx, topYs[index + 1]);
    }
    return smoothSeries(topYs, 0.7);
  });
  const allPositions = [...positions.map(position => -position).reverse(), ...positions];
  const ys = [...leftYs.reverse(), ...rightYs];
  return position => interpolateSeries(allPositions, ys, position);
}
