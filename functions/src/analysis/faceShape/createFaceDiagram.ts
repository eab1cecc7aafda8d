import { round } from 'es-toolkit';
import type { FaceMeasurement, FaceShapeDetails } from '../../../../contract/faceShape';
import { getDistance, lerpPoint, type Point } from '../../imaging/geometry';
import { smoothstep } from '../../imaging/math';
import { type FaceGeometry, OUTLINE_INDEX } from './measureFaceGeometry';

/** The mesh ends this far below a typical hairline, in cheek widths; bangs hide the real one. */
const HAIRLINE_EXTENSION = 0.13;
const DECIMAL_COUNT = 3;

export type FaceDiagram = Pick<FaceShapeDetails, 'outline' | 'measurements'>;

/** Returns the outline with its length, forehead, cheek and jaw measurements, in that order. */
export function createFaceDiagram(geometry: FaceGeometry): FaceDiagram {
  const points = refineHalfOutline(geometry);
  const centerY = (points[OUTLINE_INDEX.top].y + points[OUTLINE_INDEX.chin].y) / 2;
  const rightHalf = points.map(({ x, y }) => ({
    x: round(x, DECIMAL_COUNT),
    y: round(y - centerY, DECIMAL_COUNT),
  }));
  const leftHalf = rightHalf.map(({ x, y }) => ({ x: -x, y }));
  const { top, forehead, cheek, jaw, chin } = OUTLINE_INDEX;
  return {
    outline: [...rightHalf, ...leftHalf.slice(1, -1).reverse()],
    measurements: [
      createMeasurement('length', rightHalf[top], rightHalf[chin]),
      createMeasurement('forehead', leftHalf[forehead], rightHalf[forehead]),
      createMeasurement('cheeks', leftHalf[cheek], rightHalf[cheek]),
      createMeasurement('jaw', leftHalf[jaw], rightHalf[jaw]),
    ],
  };
}

function refineHalfOutline({ halfOutline, jawScales }: FaceGeometry): Point[] {
  const center = { x: 0, y: halfOutline[OUTLINE_INDEX.cheek].y };
  const topY = halfOutline[OUTLINE_INDEX.top].y;
  return halfOutline.map((point, index) => {
    const jawScale = jawScales[Math.max(0, index - OUTLINE_INDEX.jawStart)];
    const jawWeight = smoothstep(OUTLINE_INDEX.cheek, OUTLINE_INDEX.jaw, index);
    const { x, y } = lerpPoint(center, point, 1 + (jawScale - 1) * jawWeight);
    return { x, y: y - HAIRLINE_EXTENSION * Math.max(0, y / topY) };
  });
}

function createMeasurement(id: FaceMeasurement['id'], start: Point, end: Point): FaceMeasurement {
  return { id, ratio: round(getDistance(start, end), DECIMAL_COUNT), start, end };
}
