import type { Plane } from '../imaging/image';
import type { FeatureMap } from '../vision/mobileNet';
import type { PartMasks } from '../vision/partMasks';
import type { Pose } from '../vision/pose';

/** A garment that lies flat or hangs. `mask` covers the whole photo, at any resolution. */
export interface LooseGarment {
  source: 'productShot' | 'homePhoto';
  mask: Plane;
  masks: Pick<PartMasks, 'clothes'>;
  featureMap: FeatureMap;
}

export interface WornGarment {
  source: 'worn';
  mask: Plane;
  masks: PartMasks;
  pose: Pose;
}

export type Garment = LooseGarment | WornGarment;
