import { chunk, partition } from 'es-toolkit';
import type { Vector3 } from '../../../imaging/vector';
import type { Solid } from '../world/World';

const MIN_HIT_DISTANCE_M = 1e-3;
/** The minimum and maximum corner, then the index of the node after this node's subtree. */
const NODE_STRIDE = 7;
const LARGE_SOLID_FRACTION = 0.5;

export interface Hit {
  solid: Solid;
  distanceM: number;
}

function getBounds(solids: Solid[]): number[] {
  const bounds = [Infinity, Infinity, Infinity, -Infinity, -Infinity, -Infinity];
  for (const { center, halfSize } of solids) {
    for (let axis = 0; axis < 3; axis++) {
      bounds[axis] = Math.min(bounds[axis], center[axis] - halfSize[axis]);
      bounds[axis + 3] = Math.max(bounds[axis + 3], center[axis] + halfSize[axis]);
    }
  }
  return bounds;
}

/** Splits at the middle of the longest axis. Walls and other large solids go into a group of their own. */
function splitSolids(solids: Solid[], bounds: number[]): Solid[][] {
  const extents = [0, 1, 2].map(axis => bounds[axis + 3] - bounds[axis]);
  const axis = extents.indexOf(Math.max(...extents));
  const candidates = [
    partition(solids, solid => 2 * solid.halfSize[axis] > LARGE_SOLID_FRACTION * extents[axis]),
    partition(solids, solid => solid.center[axis] < bounds[axis] + extents[axis] / 2),
  ];
  return (
    candidates.find(groups => groups.every(group => group.length > 0)) ??
    chunk(solids, Math.ceil(solids.length / 2))
  );
}

function intersectSphere({ center, halfSize }: Solid, origin: Vector3, direction: Vector3): number {
  const x = center[0] - origin[0];
  const y = center[1] - origin[1];
  const z = center[2] - origin[2];
  const projection = x * direction[0] + y * direction[1] + z * direction[2];
  const discriminant =
    projection * projection - (x * x + y * y + z * z) + halfSize[0] * halfSize[0];
  return discriminant < 0 ? Infinity : projection - Math.sqrt(discriminant);
}

/** A bounding volume hierarchy in depth-first order, traversed without a stack. */
export class SolidIndex {
  private readonly nodes: Float64Array;
  /** The solid of each leaf; null for the other nodes. */
  private readonly leafSolids: (Solid | null)[] = [];

  constructor(solids: Solid[]) {
    const values: number[] = [];
    const addNode = (group: Solid[]): void => {
      const bounds = getBounds(group);
      const endOffset = values.push(...bounds, 0) - 1;
      this.leafSolids.push(group.length === 1 ? group[0] : null);
      if (group.length > 1) splitSolids(group, bounds).forEach(addNode);
      values[endOffset] = this.leafSolids.length;
    };
    if (solids.length > 0) addNode(solids);
    this.nodes = Float64Array.from(values);
  }

  /** Returns the nearest hit within `maxDistanceM`, or the first one found if `acceptsAnyHit`. */
  findHit(
    origin: Vector3,
    direction: Vector3,
    maxDistanceM: number,
    acceptsAnyHit = false,
  ): Hit | null {
    const { nodes, leafSolids } = this;
    const inverseX = 1 / direction[0];
    const inverseY = 1 / direction[1];
    const inverseZ = 1 / direction[2];
    const nearX = inverseX < 0 ? 3 : 0;
    const nearY = inverseY < 0 ? 4 : 1;
    const nearZ = inverseZ < 0 ? 5 : 2;
    let nearestSolid: Solid | null = null;
    let nearestM = maxDistanceM;
    for (let node = 0; node < leafSolids.length;) {
      const offset = node * NODE_STRIDE;
      let entry = (nodes[offset + nearX] - origin[0]) * inverseX;
      let exit = (nodes[offset + 3 - nearX] - origin[0]) * inverseX;
      const entryY = (nodes[offset + nearY] - origin[1]) * inverseY;
      const exitY = (nodes[offset + 5 - nearY] - origin[1]) * inverseY;
      const entryZ = (nodes[offset + nearZ] - origin[2]) * inverseZ;
      const exitZ = (nodes[offset + 7 - nearZ] - origin[2]) * inverseZ;
      if (entryY > entry) entry = entryY;
      if (entryZ > entry) entry = entryZ;
      if (exitY < exit) exit = exitY;
      if (exitZ < exit) exit = exitZ;
      if (entry > exit || exit < 0 || entry > nearestM) {
        node = nodes[offset + 6] | 0;
        continue;
      }
      const solid = leafSolids[node++];
      if (solid === null) continue;
      const distanceM = solid.isSphere ? intersectSphere(solid, origin, direction) : entry;
      if (distanceM < MIN_HIT_DISTANCE_M || distanceM >= nearestM) continue;
      nearestSolid = solid;
      nearestM = distanceM;
      if (acceptsAnyHit) break;
    }
    return nearestSolid && { solid: nearestSolid, distanceM: nearestM };
  }
}
