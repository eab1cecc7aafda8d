import { type Plane, samplePlane } from '../../../imaging/image';
import { applyMedianFilter, smoothSeries } from '../../../imaging/series';
import { getCenter, getHalfWidth, type Outline } from '../outline';
import { COLUMN_POSITIONS } from './Mesh';

/** Keeps the outer columns away from a wavy side seam. */
const COLUMN_INSET = 0.88;

/** For each mesh column of `outline`, returns the first y with fabric from `startY` toward `endY`. */
export function traceEdge(alpha: Plane, outline: Outline, startY: number, endY: number): number[] {
  const rows = Array.from({ length: Math.ceil(Math.abs(endY - startY)) }, (_value, index) => {
    const y = startY + index * Math.sign(endY - startY);
    return { y, span: outline(y) };
  });
  const ys = COLUMN_POSITIONS.map(
    position =>
      rows.find(
        ({ y, span }) =>
          samplePlane(alpha, getCenter(span) + COLUMN_INSET * position * getHalfWidth(span), y) >
          0.5,
      )?.y ?? endY,
  );
  return smoothSeries(applyMedianFilter(ys, 3), 1.5);
}
