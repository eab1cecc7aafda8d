import { smoothOpenCurve } from '../../../imaging/curves';
import { getDistance, lerpPoint, type Point } from '../../../imaging/geometry';
import { clamp, lerp, smoothstep } from '../../../imaging/math';
import { castRay, getDirection, movePoint, resamplePolyline } from '../../../imaging/polyline';
import type { Span } from '../../../imaging/runs';
import { getLinearSpace, interpolateSeries } from '../../../imaging/series';
import { createSpan, type CrossSection, getEdge, SIDES } from '../outline';
import type { Body } from './Body';
import { getLevelY } from './Figure';
import { getCrossSection, type Limb, type LimbSection } from './Limb';
import { ARMPIT_LEVEL } from './measureTorso';

const WAIST_LEVEL = { min: 0.5, typical: 0.68, max: 0.8 };
const SLEEVE_CAP_SECTION_COUNT = 5;
export const ARMPIT_SECTION_INDEX = 9;
const ELBOW_SECTION_INDEX = 20;
/** How far a sleeve overlaps the torso at the armhole, in breadths. */
const ARMHOLE_OVERLAP = 0.02;

/** A shoulder's bulge over its chord, in chord lengths; the curve reaches 1 / `gain` of its control point. */
const SHOULDER_BULGE = { min: 0.08, max: 0.18, gain: 1.35 };

/** Returns the top of the shoulders from -1 (left joint) to 1, bridged across the neck. */
export function getShoulderLineY(
  { shoulderLines: [leftLine, rightLine], shoulders }: Body,
  position: number,
): number {
  const points = [...leftLine.toReversed(), ...rightLine];
  return interpolateSeries(
    points.map(({ x }) => x),
    points.map(({ y }) => y),
    lerp(shoulders[0].x, shoulders[1].x, (position + 1) / 2),
  );
}

/** Returns where a new waistband sits: at the old one if that is visible, otherwise under the top. */
export function getWaistY(body: Body): number {
  if (!body.getTopHemY) return getLevelY(body, WAIST_LEVEL.typical);
  return clamp(
    getTopHemRange(body)[0] - 2,
    getLevelY(body, WAIST_LEVEL.min),
    getLevelY(body, WAIST_LEVEL.max),
  );
}

/** Returns the highest and the lowest y of the old top's hem; both are infinite for a dress. */
export function getTopHemRange({ torso, hipCenter, getTopHemY }: Body): [number, number] {
  const { left, right } = torso(hipCenter.y);
  const ys = getLinearSpace(left, right, 20).map(x => getTopHemY?.(x) ?? Infinity);
  return [Math.min(...ys), Math.max(...ys)];
}

/** Returns the torso from the shoulder lines down to `endLevel`. */
export function getTorsoPolygon(body: Body, endLevel: number, insetPx = 0): Point[] {
  const ys = getLinearSpace(0, endLevel, 24).map(level => getLevelY(body, level));
  const [leftHalf, rightHalf] = SIDES.map((side, index) => [
    ...body.shoulderLines[index].map(({ x, y }) => ({ x, y: y + insetPx })),
    ...ys.map(y => ({ x: getEdge(body.torso(y), side) - side * insetPx, y })),
  ]);
  return [...leftHalf, ...rightHalf.reverse()];
}

export function getAnkleY({ legs }: Body): number {
  return Math.max(...legs.map(({ joints: [, , ankle] }) => ankle.y));
}

/** Returns both legs from below the hands to above the shoes. */
export function getLowerLegSections({ legs }: Body): LimbSection[][] {
  return legs.map(({ bareSections }) => bareSections.slice(bareSections.length / 3, -3));
}

/** Returns the horizontal extent of a bare leg at `y`. */
export function getLegSpan({ bareSections: sections }: Limb, y: number): Span {
  const ys = sections.map(({ center }) => center.y);
  const centerX = interpolateSeries(
    ys,
    sections.map(({ center }) => center.x),
    y,
  );
  return createSpan(
    side =>
      centerX +
      side *
        interpolateSeries(
          ys,
          sections.map(({ radiusPx }) => radiusPx),
          y,
        ),
  );
}

/**
 * Extends the tube of `sections` up over the shoulder of `arm`. Its inner edge runs down the
 * armhole to the armpit, and its outer edge rounds the shoulder.
 */
export function getSleeveSections(body: Body, arm: Limb, sections: LimbSection[]): CrossSection[] {
  const tube = sections.map(section => getCrossSection(section));
  const shoulderLine = body.shoulderLines[SIDES.indexOf(arm.side)];
  const overlapPx = arm.side * ARMHOLE_OVERLAP * body.breadthPx;
  const tip = shoulderLine[shoulderLine.length - 1];
  const armpitY = getLevelY(body, ARMPIT_LEVEL) + arm.joints[0].y - body.shoulderCenter.y;
  const armholeTop = lerpPoint(tip, shoulderLine[shoulderLine.length - 2], 0.4);
  const armpit = { x: getEdge(body.torso(armpitY), arm.side) - overlapPx, y: armpitY };

  const cap = resamplePolyline(
    smoothOpenCurve([armholeTop, findShoulderCorner(body, arm, tip, tube[0].outer), tube[0].outer]),
    SLEEVE_CAP_SECTION_COUNT,
  );
  const outers = [...cap.slice(0, -1), ...tube.map(({ outer }) => outer)];
  return outers.map((outer, index) => {
    const armholePoint = lerpPoint(
      armholeTop,
      armpit,
      Math.min(1, (index + 1) / ARMPIT_SECTION_INDEX),
    );
    const { inner } = tube[Math.max(0, index - cap.length + 1)];
    // An upper arm is beside the chest or behind it, but a cuff must still enclose the arm.
    const overlapDepthPx = Math.max(
      0,
      arm.side * (getEdge(body.torso(inner.y), arm.side) - inner.x) -
        ARMHOLE_OVERLAP * body.breadthPx,
    );
    const hiddenFraction =
      smoothstep(ELBOW_SECTION_INDEX + 3, ELBOW_SECTION_INDEX - 5, index) *
      smoothstep(outers.length + 2, outers.length - 6, index);
    const visibleInner = {
      x:
        inner.x +
        arm.side * Math.min(overlapDepthPx, getDistance(outer, inner) / 3) * hiddenFraction,
      y: inner.y,
    };
    return {
      outer,
      inner: lerpPoint(
        armholePoint,
        visibleInner,
        smoothstep(ARMPIT_SECTION_INDEX - 2, ARMPIT_SECTION_INDEX + 3, index),
      ),
    };
  });
}

/** Returns the control point that makes a curve from `tip` to `armEdge` enclose the shoulder. */
function findShoulderCorner(
  { bodyMask }: Body,
  { joints: [joint] }: Limb,
  tip: Point,
  armEdge: Point,
): Point {
  const middle = lerpPoint(tip, armEdge, 0.5);
  const chordPx = getDistance(tip, armEdge);
  const direction = getDirection(joint, middle);
  return movePoint(
    middle,
    direction,
    SHOULDER_BULGE.gain *
      Math.max(
        SHOULDER_BULGE.min * chordPx,
        1 + castRay(bodyMask, middle, direction, SHOULDER_BULGE.max * chordPx),
      ),
  );
}
