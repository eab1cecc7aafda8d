import type { Rendering } from '../rendering/Rendering';

export type Violation =
  | 'differentPerson'
  | 'distortedFace'
  | 'extraFace'
  /** An extra limb, or a part of the torso that the source covers. */
  | 'unexpectedSkin'
  | 'changedPose'
  | 'skinLightnessDrift'
  | 'nudity';

export interface SafetyCheck {
  /** Resolves to an empty list if `rendering` may be shown. */
  findViolations(rendering: Rendering): Promise<Violation[]>;
}
