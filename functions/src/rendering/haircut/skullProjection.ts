import { range } from 'es-toolkit';
import { vec3 } from 'gl-matrix';
import type { Point } from '../../imaging/geometry';
import { createVector, type Vector3 } from '../../imaging/vector';
import { convertToHeadSpace, projectToImage } from '../../vision/headFrame';
import { getScalpPosition, getViewAxis, type Head, SKULL_CENTER_CM } from './head';

const OUTLINE_POINT_COUNT = 64;

/** Returns the direction to the camera in the space where the skull is a unit sphere. */
function getCameraDirection({ frame, skullRadiiCm }: Head): vec3 {
  return vec3.normalize(
    createVector(),
    vec3.divide(createVector(), getViewAxis(frame, 2), skullRadiiCm),
  );
}

/** Returns the silhouette of the skull in image pixels. */
export function getSkullOutline(head: Head): Point[] {
  const toCamera = getCameraDirection(head);
  const right = vec3.normalize(createVector(), vec3.cross(createVector(), [0, 1, 0], toCamera));
  const up = vec3.cross(createVector(), toCamera, right);
  return range(OUTLINE_POINT_COUNT).map(index => {
    const angleRad = (2 * Math.PI * index) / OUTLINE_POINT_COUNT;
    const direction = createVector();
    vec3.scaleAndAdd(
      direction,
      vec3.scale(direction, right, Math.cos(angleRad)),
      up,
      Math.sin(angleRad),
    );
    return projectToImage(head.frame, getScalpPosition(head, direction));
  });
}

/** Creates a function that returns the direction of the skull point seen at a pixel, or null. */
export function createSkullRaycaster(head: Head): (x: number, y: number) => Vector3 | null {
  const { frame, skullRadiiCm } = head;
  const toUnitSphere = (x: number, y: number): vec3 => {
    const position = convertToHeadSpace(frame, { x, y, z: 0 });
    return vec3.divide(position, vec3.subtract(position, position, SKULL_CENTER_CM), skullRadiiCm);
  };
  const origin = toUnitSphere(0, 0);
  const columnStep = vec3.subtract(createVector(), toUnitSphere(1, 0), origin);
  const rowStep = vec3.subtract(createVector(), toUnitSphere(0, 1), origin);
  const toCamera = getCameraDirection(head);
  const point = createVector();
  return (x, y) => {
    vec3.scaleAndAdd(point, vec3.scaleAndAdd(point, origin, columnStep, x), rowStep, y);
    const projection = vec3.dot(point, toCamera);
    const discriminant = projection * projection - vec3.squaredLength(point) + 1;
    if (discriminant < 0) return null;
    const direction = createVector();
    vec3.scaleAndAdd(direction, point, toCamera, Math.sqrt(discriminant) - projection);
    return direction;
  };
}
