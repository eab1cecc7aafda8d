import { groupBy, maxBy, range } from 'es-toolkit';
import { vec3 } from 'gl-matrix';
import { lerp, smoothstep } from '../../../imaging/math';
import type { Random } from '../../../imaging/random';
import { createVector, type Vector3 } from '../../../imaging/vector';
import { createDirection, getHairlineDistanceCm, HAIRLINE_FEATHER_CM, type Head } from '../head';
import type { Texture } from '../textures';
import { createCurlVariation, curlPath, followLockCurl } from './curlPath';
import {
  getTangent,
  type LockVariation,
  type Path,
  type PathGenerator,
  resamplePath,
} from './path';

const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));
const SCALP_AREA_FRACTION = 0.55;
/** The back of the head is mostly hidden, so only this fraction of its guides is generated. */
const REAR_GUIDE_FRACTION = 0.5;
const MAX_STEP_CM = 0.7;
const STEPS_PER_CURL = 10;
const MIN_STEP_CM = 0.13;
const BRAID_PLY_COUNT = 3;
/** Standard deviations of the log brightness, and of the highlight's position. */
const TONE_SIGMA = { lock: 0.26, guide: 0.24 };
const HIGHLIGHT_SHIFT_SIGMA = 0.05;

/** The center line of a bundle of strands. */
export interface Guide {
  path: Path;
  density: number;
  logTone: number;
  highlightShift: number;
}

interface Lock extends Omit<Guide, 'density'> {
  root: Vector3;
  variation: LockVariation;
  curledPath: Path;
}

export interface GuideInput {
  head: Head;
  generator: PathGenerator;
  texture: Texture;
  lockCount: number;
  guideCount: number;
  random: Random;
}

/** Returns about `count` scalp directions on a jittered Fibonacci lattice. */
function sampleRoots(head: Head, count: number, random: Random): Vector3[] {
  const sphereCount = Math.round(count / SCALP_AREA_FRACTION);
  const jitterRad = 0.8 / Math.sqrt(sphereCount);
  return range(sphereCount)
    .map(index =>
      createDirection(
        index * GOLDEN_ANGLE_RAD + random.normal(jitterRad),
        Math.asin(1 - (2 * index + 1) / sphereCount) + random.normal(jitterRad),
      ),
    )
    .filter(root => getHairlineDistanceCm(head, root) > HAIRLINE_FEATHER_CM[0]);
}

function traceEvenPath(
  { generator, texture }: GuideInput,
  root: Vector3,
  variation: LockVariation,
): Path {
  const curlStepCm = Math.max(MIN_STEP_CM, texture.curl.wavelengthCm / STEPS_PER_CURL);
  return resamplePath(generator.tracePath(root, variation), Math.min(MAX_STEP_CM, curlStepCm));
}

/** Returns one curled copy of `path` for each ply, evenly spaced in phase. */
function curlPlies({ texture: { curl, plyCount = 1 }, random }: GuideInput, path: Path): Path[] {
  const variation = createCurlVariation(curl, random);
  return range(plyCount).map(plyIndex =>
    curlPath(
      path,
      curl,
      { ...variation, phaseRad: variation.phaseRad + (2 * Math.PI * plyIndex) / plyCount },
      plyCount === BRAID_PLY_COUNT,
    ),
  );
}

function createLock(input: GuideInput, root: Vector3): Lock {
  const { texture, random } = input;
  const strayCm: Vector3 = [
    random.normal(texture.disorderCm),
    random.normal(texture.disorderCm),
    random.normal(texture.disorderCm),
  ];
  const variation = { length: random.uniform(), height: random.normal(1), strayCm };
  const path = traceEvenPath(input, root, variation);
  return {
    root,
    variation,
    path,
    curledPath: curlPlies(input, path)[0],
    logTone: random.normal(TONE_SIGMA.lock),
    highlightShift: random.normal(HIGHLIGHT_SHIFT_SIGMA),
  };
}

/** Moves `path` toward `lockPath` in place, only across its own direction, which keeps the cut line. */
function clumpPath(path: Path, lockPath: Path, clumping: number): void {
  const [tangent, offset] = [createVector(), createVector()];
  path.forEach((point, index) => {
    const progress = index / (path.length - 1);
    const lockIndex = Math.round(progress * (lockPath.length - 1));
    getTangent(tangent, lockPath, lockIndex);
    vec3.subtract(offset, lockPath[lockIndex], point);
    vec3.scaleAndAdd(offset, offset, tangent, -vec3.dot(offset, tangent));
    vec3.scaleAndAdd(
      point,
      point,
      offset,
      clumping * (0.9 * smoothstep(0, 0.3, progress) + 0.1 * progress),
    );
  });
}

function createGuide(
  { head, texture, generator, random }: GuideInput,
  lock: Lock,
  root: Vector3,
  path: Path,
): Guide {
  return {
    path,
    density: texture.plyCount
      ? 1
      : generator.getDensity(root) *
        lerp(0.2, 1, smoothstep(...HAIRLINE_FEATHER_CM, getHairlineDistanceCm(head, root))),
    logTone: lock.logTone + random.normal(TONE_SIGMA.guide),
    highlightShift: lock.highlightShift + random.normal(HIGHLIGHT_SHIFT_SIGMA),
  };
}

function createLooseGuide(input: GuideInput, lock: Lock, root: Vector3): Guide {
  const { texture, random } = input;
  const path = traceEvenPath(input, root, {
    ...lock.variation,
    height: lock.variation.height + random.normal(0.7),
  });
  clumpPath(path, lock.path, texture.clumping ** random.uniform(0.7, 1.8));
  const curledPath =
    texture.curl.phaseScope === 'guide'
      ? curlPlies(input, path)[0]
      : followLockCurl(path, lock.path, lock.curledPath);
  return createGuide(input, lock, root, curledPath);
}

export function generateGuides(input: GuideInput): Guide[] {
  const {
    head,
    generator,
    texture: { plyCount },
    random,
  } = input;
  const locks = sampleRoots(head, input.lockCount, random).map(root => createLock(input, root));
  if (plyCount) {
    return locks.flatMap(lock =>
      curlPlies(input, lock.path).map(path => createGuide(input, lock, lock.root, path)),
    );
  }
  const locksBySection = groupBy(locks, lock => generator.getSection(lock.root));
  return sampleRoots(head, input.guideCount, random)
    .filter(root => root[2] > -0.5 || random.uniform() < REAR_GUIDE_FRACTION)
    .map(root => {
      const nearestLock = maxBy(locksBySection[generator.getSection(root)] ?? [], lock =>
        vec3.dot(lock.root, root),
      );
      return createLooseGuide(input, nearestLock ?? createLock(input, root), root);
    });
}
