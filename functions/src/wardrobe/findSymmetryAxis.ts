import { maxBy, meanBy } from 'es-toolkit';
import { getCentroid, type Point } from '../imaging/geometry';
import { type Plane, samplePlane } from '../imaging/image';
import { sampleMaskIndices } from '../imaging/planeArithmetic';
import { movePoint } from '../imaging/polyline';
import { getLinearSpace } from '../imaging/series';

const SAMPLE_COUNT = 1200;
const TILTS_RAD = getLinearSpace(-0.3, 0.3, 25);
/** The symmetry that a tilt of one radian must gain; a square garment has several axes. */
const TILT_PENALTY = 0.08;

export interface SymmetryAxis {
  centroid: Point;
  angleRad: number;
  /** The fraction of the mask that its mirror image covers. */
  symmetry: number;
}

/** Returns the nearly vertical axis about which `mask` is most symmetric. */
export function findSymmetryAxis(mask: Plane): SymmetryAxis {
  const points = sampleMaskIndices(mask, SAMPLE_COUNT).map(index => ({
    x: index % mask.width,
    y: Math.floor(index / mask.width),
  }));
  const centroid = getCentroid(points);
  const axes = TILTS_RAD.map(angleRad => {
    const across = { x: Math.cos(angleRad), y: Math.sin(angleRad) };
    const symmetry = meanBy(points, point => {
      const { x, y } = movePoint(
        point,
        across,
        -2 * ((point.x - centroid.x) * across.x + (point.y - centroid.y) * across.y),
      );
      return samplePlane(mask, x, y);
    });
    return { centroid, angleRad, symmetry };
  });
  return maxBy(axes, ({ symmetry, angleRad }) => symmetry - TILT_PENALTY * Math.abs(angleRad))!;
}
