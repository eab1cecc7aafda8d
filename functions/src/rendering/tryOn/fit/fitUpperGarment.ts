import { median } from 'es-toolkit';
import { clamp, lerp, smoothstep } from '../../../imaging/math';
import { movePoint } from '../../../imaging/polyline';
import { getLinearSpace, smoothSeries } from '../../../imaging/series';
import type { Body } from '../body/Body';
import { getShoulderLineY, getSleeveSections, getTopHemRange } from '../body/bodyRegions';
import { getLevelY } from '../body/Figure';
import { getSectionsUpTo, type Limb } from '../body/Limb';
import { CHEST_LEVEL } from '../body/measureTorso';
import { getCenter, getHalfWidth } from '../outline';
import type { UpperPattern } from '../pattern/Pattern';
import { drapeOutline } from './drapeOutline';
import { extendOverOldSkirt } from './extendOverOldSkirt';
import {
  COLUMN_POSITIONS,
  createTubeMesh,
  getCylinderShade,
  HEM_SAG,
  type Mesh,
  SOURCE_INSET,
  type Vertex,
  WRAP_MAGNIFICATION,
  wrapPosition,
} from './Mesh';
import { traceEdge } from './traceEdge';

// In torso lengths.
const MAX_TOP_EXTENSION = 0.3;
const HEM_OVERLAP = 0.06;
const MAX_COLLAR_HEIGHT = 0.13;
/** The shoulders' slope fades out over this distance, so that the print below stays straight. */
const YOKE_HEIGHT = 0.5;

/** How far the middle keeps the chest's scale where the waist narrows, which keeps prints rigid. */
const PRINT_RIGIDITY = 0.7;
const MAGNIFICATION_RANGE = [0.85, 1.35] as const;

/** As fractions of the arm. */
const SLEEVE_REACH = { min: 0.12, cap: 0.06, overlap: 0.04, maxExtension: 0.25 };
/** The room between an arm and its sleeve, in breadths. */
const SLEEVE_EASE = { top: 0.018, dress: 0.018, outerwear: 0.04 };
const MAX_SLEEVE_STRETCH = 1.8;

/** The ease grows over the first sections, and falls mostly away from the torso. */
const SLEEVE_DRAPE = { onsetSectionCount: 9, outwardShift: 0.3, thicknessPx: 1.5 };
/** The hem is sought below this fraction of the garment's length. */
const HEM_SEARCH_START = 0.7;

export interface FittedSleeve {
  mesh: Mesh;
  reach: number;
}

export interface FittedUpperGarment {
  torso: Mesh;
  sleeves: FittedSleeve[];
  hemY: number;
  /** Photo pixels for each texture pixel. */
  scale: number;
}

export function fitUpperGarment(body: Body, pattern: UpperPattern): FittedUpperGarment {
  const hemY = getHemY(body, pattern);
  const scale = getHalfWidth(body.torso(getLevelY(body, CHEST_LEVEL))) / pattern.chestHalfWidthPx;
  const sleeves = pattern.sleeves.map((_sleeve, index) => fitSleeve(body, pattern, index, scale));
  return { torso: fitTorso(body, pattern, hemY, scale), sleeves, hemY, scale };
}

/** A garment is lengthened a little if that hides the old one. */
function getHemY(body: Body, { kind, length }: UpperPattern): number {
  const naturalY = getShoulderLineY(body, 0) + length * body.torsoLengthPx;
  if (kind === 'dress') return extendOverOldSkirt(body, naturalY, length);
  const coveringY = getTopHemRange(body)[1] + HEM_OVERLAP * body.torsoLengthPx;
  return coveringY - naturalY < MAX_TOP_EXTENSION * body.torsoLengthPx
    ? Math.max(naturalY, coveringY)
    : naturalY;
}

function fitTorso(body: Body, pattern: UpperPattern, hemY: number, scale: number): Mesh {
  const [sourceNeckY, neckY] = [pattern.getShoulderY(0), getShoulderLineY(body, 0)];
  const bottoms = traceEdge(
    pattern.texture.alpha,
    pattern.outline,
    pattern.hemY,
    lerp(sourceNeckY, pattern.hemY, HEM_SEARCH_START),
  );
  // Ties and the gusset of a bodysuit hang below the hem and are cut off.
  const sourceHemY = median(bottoms);
  const verticalScale = (hemY - neckY) / (sourceHemY - sourceNeckY);
  const outline = drapeOutline(
    body,
    neckY,
    hemY,
    y => scale * getHalfWidth(pattern.outline(sourceNeckY + (y - neckY) / verticalScale)),
  );
  const sourceCollarPx = Math.max(0, sourceNeckY - pattern.topY) + 4;
  // A hood lies flat above the shoulders in its photo, but is bunched behind the neck when worn.
  const collarPx = Math.min(sourceCollarPx * scale, MAX_COLLAR_HEIGHT * body.torsoLengthPx);

  const createRow = (sourceDropPx: number, dropPx: number): Vertex[] => {
    const yokeWeight = clamp(1 - dropPx / (YOKE_HEIGHT * body.torsoLengthPx));
    const hemWeight = clamp(dropPx / (hemY - neckY)) ** 3;
    const sagPx = HEM_SAG * hemWeight * getHalfWidth(outline(hemY));
    return COLUMN_POSITIONS.map((position, column) => {
      const sourceY =
        lerp(sourceNeckY, pattern.getShoulderY(position), yokeWeight) +
        sourceDropPx +
        hemWeight * Math.min(0, bottoms[column] - sourceHemY);
      const y =
        lerp(neckY, getShoulderLineY(body, position), yokeWeight) + dropPx - sagPx * position ** 2;
      const [sourceSpan, span] = [pattern.outline(sourceY), outline(y)];
      const rigidMagnification =
        WRAP_MAGNIFICATION *
        ((scale * getHalfWidth(sourceSpan)) / getHalfWidth(span)) ** PRINT_RIGIDITY;
      const wrapped = wrapPosition(
        position,
        lerp(clamp(rigidMagnification, ...MAGNIFICATION_RANGE), 1, yokeWeight ** 2),
      );
      return {
        source: {
          x:
            getCenter(sourceSpan) +
            lerp(SOURCE_INSET, 1, yokeWeight) * position * getHalfWidth(sourceSpan),
          y: sourceY,
        },
        target: { x: getCenter(span) + wrapped * getHalfWidth(span), y },
        shade: getCylinderShade(wrapped * (1 - 0.5 * yokeWeight ** 2)),
        edgeDistancePx: Math.min(
          hemY - neckY - dropPx,
          (1 - Math.abs(wrapped)) * getHalfWidth(span),
        ),
      };
    });
  };
  const dropsPx = getLinearSpace(0, hemY - neckY, 44);
  return [
    createRow(-sourceCollarPx, -collarPx),
    ...dropsPx.map(dropPx => createRow(dropPx / verticalScale, dropPx)),
  ];
}

function getSleeveReach({ coverage }: Limb, { sleeveReach }: UpperPattern): number {
  if (sleeveReach >= 1) return 1;
  const naturalReach = Math.max(SLEEVE_REACH.min, sleeveReach - SLEEVE_REACH.cap);
  const coveringReach = Math.min(1, coverage + SLEEVE_REACH.overlap);
  return coveringReach - naturalReach < SLEEVE_REACH.maxExtension
    ? Math.max(naturalReach, coveringReach)
    : naturalReach;
}

function fitSleeve(
  body: Body,
  pattern: UpperPattern,
  sideIndex: number,
  scale: number,
): FittedSleeve {
  const arm = body.arms[sideIndex];
  const reach = getSleeveReach(arm, pattern);
  // Fabric bridges the hollows of the arm.
  const smoothRadiiPx = smoothSeries(
    arm.bareSections.map(({ radiusPx }) => radiusPx),
    4,
  );
  const sections = getSectionsUpTo(arm.bareSections, reach).map(
    ({ center, outward, radiusPx }, index) => {
      const easePx =
        (Math.max(0, smoothRadiiPx[index] - radiusPx) +
          SLEEVE_EASE[pattern.kind] * body.breadthPx) *
        smoothstep(0, SLEEVE_DRAPE.onsetSectionCount, index);
      return {
        center: movePoint(center, outward, SLEEVE_DRAPE.outwardShift * easePx),
        outward,
        radiusPx: radiusPx + easePx + SLEEVE_DRAPE.thicknessPx,
      };
    },
  );
  return {
    mesh: createTubeMesh(
      pattern.sleeves[sideIndex],
      getSleeveSections(body, arm, sections),
      MAX_SLEEVE_STRETCH * scale,
    ),
    reach,
  };
}
