import { range } from 'es-toolkit';
import type { Point } from '../../../imaging/geometry';
import { clamp, lerp } from '../../../imaging/math';
import {
  castRay,
  getPolylineLength,
  getPolylineNormal,
  movePoint,
  resamplePolyline,
} from '../../../imaging/polyline';
import { applyMedianFilter, smoothSeries } from '../../../imaging/series';
import type { CrossSection, Side } from '../outline';
import type { FlatGarment } from './straightenGarment';

/** In chest half widths. */
const SLEEVE_WIDTH = { armhole: 0.62, cuff: 0.36, min: 0.28 };
const SLEEVE_SECTION_COUNT = 20;
const EDGE_INSET_PX = 3;

/** In chest half widths. */
const FULL_SLEEVE_LENGTH = 2.5;

/** Follows the sleeve's outer edge, which is visible even when the inner one touches the torso. */
export function traceSleeve(
  { texture, centerX, topY }: FlatGarment,
  side: Side,
  shoulder: Point,
  extents: number[],
  halfWidthPx: number,
): CrossSection[] {
  const edge = range(Math.round(shoulder.y - topY) + 2, extents.length).map(row => ({
    x: centerX + side * Math.max(extents[row], halfWidthPx),
    y: topY + row,
  }));
  const points = resamplePolyline(
    [shoulder, { x: shoulder.x, y: shoulder.y + 1 }, ...edge],
    SLEEVE_SECTION_COUNT,
  );
  const normals = points.map((_point, index) => getPolylineNormal(points, index));
  const anglesRad = smoothSeries(
    normals.map(({ x, y }) => Math.atan2(y, x)),
    4,
  );
  const inwards = anglesRad.map(angleRad => ({
    x: -side * Math.cos(angleRad),
    y: -side * Math.sin(angleRad),
  }));
  const outers = points.map((point, index) => movePoint(point, inwards[index], EDGE_INSET_PX));
  const taper = clamp(getPolylineLength(points) / (FULL_SLEEVE_LENGTH * halfWidthPx));
  const widthsPx = outers.map((outer, index) => {
    const maxWidthPx =
      halfWidthPx * lerp(SLEEVE_WIDTH.armhole, SLEEVE_WIDTH.cuff, (taper * index) / points.length);
    const seamDistancePx = Math.abs((outer.x - shoulder.x) / inwards[index].x);
    return Math.max(
      SLEEVE_WIDTH.min * halfWidthPx,
      castRay(texture.alpha, outer, inwards[index], Math.min(maxWidthPx, seamDistancePx)) - 2,
    );
  });
  return smoothSeries(applyMedianFilter(widthsPx, 2), 1.5).map((widthPx, index) => ({
    outer: outers[index],
    inner: movePoint(outers[index], inwards[index], widthPx),
  }));
}
