import { meanBy } from 'es-toolkit';
import { clamp, lerp, smoothstep } from '../../../imaging/math';
import { getLinearSpace, interpolateSeries } from '../../../imaging/series';
import type { Body } from '../body/Body';
import { getAnkleY, getLegSpan, getWaistY } from '../body/bodyRegions';
import { getLevelY } from '../body/Figure';
import type { Limb } from '../body/Limb';
import { CROTCH_LEVEL } from '../body/measureTorso';
import {
  createOutline,
  createSpan,
  getCenter,
  getEdge,
  getHalfWidth,
  type Outline,
} from '../outline';
import type { LowerPattern } from '../pattern/Pattern';
import { drapeOutline } from './drapeOutline';
import { extendOverOldSkirt } from './extendOverOldSkirt';
import {
  COLUMN_POSITIONS,
  getCylinderShade,
  HEM_SAG,
  type Mesh,
  SOURCE_INSET,
  wrapPosition,
} from './Mesh';
import { traceEdge } from './traceEdge';

// In torso lengths.
const ANKLE_OVERLAP = 0.04;
const MIN_INSEAM = 0.16;
const HIP_BLEND_HEIGHT = 0.15;
const CROTCH_BLEND_HEIGHT = 0.1;
const THIGH_BLEND_HEIGHT = 0.45;
/** The least and the most room between a leg and its trouser leg, in breadths. */
const LEG_EASE_RANGE = [0.02, 0.13];
const ROW_COUNT = 56;

/** The waistband's and the hem's edges are sought up to these fractions of the garment's length. */
const EDGE_SEARCH = { waist: 0.12, hem: 0.6 };

export interface FittedLowerGarment {
  meshes: Mesh[];
  waistY: number;
  hemY: number;
  /** Photo pixels for each texture pixel. */
  scale: number;
}

export function fitLowerGarment(body: Body, pattern: LowerPattern): FittedLowerGarment {
  const [waistY, crotchY] = [getWaistY(body), getLevelY(body, CROTCH_LEVEL)];
  const hemY = Math.max(getHemY(body, pattern, waistY), crotchY + MIN_INSEAM * body.torsoLengthPx);
  const ys = getLinearSpace(waistY, hemY, ROW_COUNT);
  const getSourceY = (y: number): number =>
    pattern.kind === 'skirt'
      ? interpolateSeries([waistY, hemY], [pattern.waistY, pattern.hemY], y)
      : interpolateSeries(
          [waistY, crotchY, hemY],
          [pattern.waistY, pattern.crotchY, pattern.hemY],
          y,
        );
  const getSourceSpan: Outline = y => pattern.outline(getSourceY(y));
  const scale =
    getHalfWidth(body.torso(body.hipCenter.y)) / getHalfWidth(getSourceSpan(body.hipCenter.y));

  /** `side` is 0 for a skirt. A trouser leg has no free inner edge above the crotch. */
  const createPanel = (source: Outline, target: Outline, side: number): Mesh => {
    // A waistband and a hem that curve when spread out are level when worn.
    const { alpha } = pattern.texture;
    const tops = traceEdge(
      alpha,
      source,
      pattern.waistY,
      lerp(pattern.waistY, pattern.hemY, EDGE_SEARCH.waist),
    );
    const bottoms = traceEdge(
      alpha,
      source,
      pattern.hemY,
      lerp(pattern.waistY, pattern.hemY, EDGE_SEARCH.hem),
    );
    return ys.map(y => {
      const span = target(y);
      const fraction = (getSourceY(y) - pattern.waistY) / (pattern.hemY - pattern.waistY);
      return COLUMN_POSITIONS.map((position, column) => {
        const freedom =
          position * side < 0
            ? smoothstep(
                -CROTCH_BLEND_HEIGHT,
                CROTCH_BLEND_HEIGHT,
                (y - crotchY) / body.torsoLengthPx,
              )
            : 1;
        const wrapped = lerp(position, wrapPosition(position), freedom);
        const sourceY = lerp(tops[column] + 3, bottoms[column], fraction);
        const sourceSpan = source(sourceY);
        return {
          source: {
            x:
              getCenter(sourceSpan) +
              lerp(1, SOURCE_INSET, freedom) * position * getHalfWidth(sourceSpan),
            y: sourceY,
          },
          target: {
            x: getCenter(span) + wrapped * getHalfWidth(span),
            y: y + HEM_SAG * fraction * getHalfWidth(span) * (1 - wrapped ** 2),
          },
          shade: getCylinderShade(wrapped * freedom),
          edgeDistancePx: Math.min(
            y - waistY,
            hemY - y,
            (1 - Math.abs(wrapped) * freedom) * getHalfWidth(span),
          ),
        };
      });
    });
  };

  if (pattern.kind === 'skirt') {
    const outline = drapeOutline(body, waistY, hemY, y => scale * getHalfWidth(getSourceSpan(y)));
    return { meshes: [createPanel(pattern.outline, outline, 0)], waistY, hemY, scale };
  }
  const meshes = body.legs.map(leg => {
    const source: Outline = y =>
      createSpan(side =>
        getEdge(side === leg.side ? pattern.outline(y) : pattern.inseams(y), leg.side),
      );
    return createPanel(
      source,
      fitTrouserLeg(body, leg, ys, y => scale * getHalfWidth(source(getSourceY(y)))),
      leg.side,
    );
  });
  return { meshes, waistY, hemY, scale };
}

function getHemY(body: Body, { kind, length }: LowerPattern, waistY: number): number {
  if (kind !== 'trousers') {
    return extendOverOldSkirt(body, waistY + length * body.torsoLengthPx, length);
  }
  return getAnkleY(body) + ANKLE_OVERLAP * body.torsoLengthPx;
}

/** Returns one half of the hips, which continues down `leg` with the garment's own width. */
function fitTrouserLeg(
  body: Body,
  leg: Limb,
  ys: number[],
  getGarmentHalfWidthPx: (y: number) => number,
): Outline {
  const [minEasePx, maxEasePx] = LEG_EASE_RANGE.map(ease => ease * body.breadthPx);
  const spans = ys.map(y => {
    const hips = body.torso(y);
    const legSpan = getLegSpan(leg, y);
    const easePx = clamp(getGarmentHalfWidthPx(y) - getHalfWidth(legSpan), minEasePx, maxEasePx);
    const middleX = meanBy(body.legs, eachLeg => getCenter(getLegSpan(eachLeg, y)));
    const depth = (y - getLevelY(body, CROTCH_LEVEL)) / body.torsoLengthPx;
    return createSpan(side => {
      const hipX = side === leg.side ? getEdge(hips, side) : getCenter(hips) + side;
      // Wide legs meet in the middle instead of crossing.
      const roomPx =
        side === leg.side ? easePx : Math.max(minEasePx, side * (middleX - getEdge(legSpan, side)));
      return lerp(
        hipX,
        getEdge(legSpan, side) + side * Math.min(easePx, roomPx),
        side === leg.side
          ? smoothstep(-HIP_BLEND_HEIGHT, THIGH_BLEND_HEIGHT, depth)
          : clamp(depth / THIGH_BLEND_HEIGHT),
      );
    });
  });
  return createOutline(ys, spans, 1);
}
