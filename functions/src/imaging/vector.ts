/** A plain array, which gl-matrix accepts and which is faster to allocate than its Float32Array. */
export type Vector3 = [number, number, number];

export function createVector(): Vector3 {
  // Negative zero is not an integer to V8, so every vector is stored as doubles from the start.
  return [-0, 0, 0];
}

/** Returns `point + direction * distance`. */
export function movePoint(point: Vector3, direction: Vector3, distance: number): Vector3 {
  return [
    point[0] + direction[0] * distance,
    point[1] + direction[1] * distance,
    point[2] + direction[2] * distance,
  ];
}
