import { range } from 'es-toolkit';
import { ApiError } from '../../../../../contract/errors';
import { upsampleMasks } from '../../../imaging/bilateralUpsample';
import { keepLargeComponents } from '../../../imaging/components';
import { mapSquarePoint, type RotatedSquare } from '../../../imaging/geometry';
import { computePlane, type Plane, type RgbImage, samplePlane } from '../../../imaging/image';
import { getMaskBox } from '../../../imaging/morphology';
import { invertMask } from '../../../imaging/planeArithmetic';
import { movePoint } from '../../../imaging/polyline';
import { extractSquare, resizePlane, scaleSize } from '../../../imaging/resample';
import { getRowRuns, type Span } from '../../../imaging/runs';
import { findSymmetryAxis } from '../../../wardrobe/findSymmetryAxis';
import type { LooseGarment } from '../../../wardrobe/Garment';
import { createTexture } from './createTexture';
import type { Texture } from './Pattern';

const TEXTURE_SIZE_PX = 704;
const MARGIN_SCALE = 1.14;
const MIN_SYMMETRY = 0.78;

/** An upright garment, centered on its axis of symmetry. */
export interface FlatGarment {
  source: LooseGarment['source'];
  texture: Texture;
  /** The garment's intervals in each row of the texture. */
  rows: Span[][];
  centerX: number;
  topY: number;
  bottomY: number;
}

/** Throws `no_garment` for a shape too irregular to be a garment that is spread out. */
export function straightenGarment(photo: RgbImage, { source, mask }: LooseGarment): FlatGarment {
  const maskSquare = findUprightSquare(mask);
  const scale = photo.width / mask.width;
  const center = {
    x: (maskSquare.center.x + 0.5) * scale - 0.5,
    y: ((maskSquare.center.y + 0.5) * photo.height) / mask.height - 0.5,
  };
  const image = extractSquare(
    photo,
    { ...maskSquare, center, sizePx: maskSquare.sizePx * scale },
    TEXTURE_SIZE_PX,
    'replicate',
  );

  const isSharp = source === 'productShot';
  const size = scaleSize(image, isSharp ? 1 / 2 : 1 / 4);
  const uprightMask = computePlane(size, (_index, column, row) => {
    const { x, y } = mapSquarePoint(
      maskSquare,
      (column + 0.5) / size.width,
      (row + 0.5) / size.height,
    );
    return x < 0 || y < 0 || x > mask.width - 1 || y > mask.height - 1
      ? 0
      : samplePlane(mask, x, y);
  });
  const fineMask = isSharp
    ? resizePlane(uprightMask, image)
    : upsampleMasks(image, [uprightMask, invertMask(uprightMask)])[0];
  return createFlatGarment(source, createTexture(image, keepLargeComponents(fineMask)));
}

export function createFlatGarment(source: FlatGarment['source'], texture: Texture): FlatGarment {
  const { alpha } = texture;
  const { top, height } = getMaskBox(alpha);
  const rows = range(alpha.height).map(y => getRowRuns(alpha, y));
  return { source, texture, rows, centerX: alpha.width / 2, topY: top, bottomY: top + height - 1 };
}

/** Returns the extent of row `y`; it is the axis alone if the row is empty. */
export function getRowExtent({ rows, centerX }: FlatGarment, y: number): Span {
  const runs = rows[Math.round(y)] ?? [];
  return { left: runs[0]?.left ?? centerX, right: runs.at(-1)?.right ?? centerX };
}

function findUprightSquare(mask: Plane): RotatedSquare {
  const { centroid, angleRad, symmetry } = findSymmetryAxis(mask);
  if (symmetry < MIN_SYMMETRY) {
    throw new ApiError(
      'no_garment',
      `the garment's symmetry is below ${MIN_SYMMETRY}; it must be spread out`,
    );
  }
  const { left, top, width, height } = getMaskBox(mask);
  const center = movePoint(
    centroid,
    { x: -Math.tan(angleRad), y: 1 },
    top + height / 2 - centroid.y,
  );
  return {
    center,
    angleRad,
    sizePx: MARGIN_SCALE * Math.max(height, 2 * (center.x - left), 2 * (left + width - center.x)),
  };
}
