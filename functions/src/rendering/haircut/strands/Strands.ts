import type { Plane } from '../../../imaging/image';

/** Polylines in image space, stored as one vertex list. z is in pixels and grows away from the camera. */
export interface Strands {
  vertexCount: number;
  /** x, y and z of each vertex. */
  positions: Float32Array;
  /** The opacity of the segment that starts at each vertex; 0 at the last vertex of a strand. */
  opacities: Float32Array;
  /** The relative brightness of each vertex's fiber. */
  tones: Float32Array;
  /** The strength of the highlight at each vertex. A twisting fiber glints in short stretches. */
  glints: Float32Array;
  /** The tilt of the cuticle at each vertex, which moves the highlight along the strand. */
  highlightShifts: Float32Array;
}

/** The light that each vertex reflects, before the hair's color is applied. */
export interface StrandShading {
  diffuse: Float32Array;
  specular: Float32Array;
}

/** The person without hair. It hides strands that lie behind `depth`. */
export interface Occluder {
  alpha: Plane;
  depth: Plane;
}

/** Rasterized strands. The other planes are premultiplied by `coverage`. */
export interface HairLayer {
  coverage: Plane;
  diffuse: Plane;
  specular: Plane;
  depth: Plane;
}
