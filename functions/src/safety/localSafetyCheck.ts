import { getNudityScores } from '../vision/mobileNet';
import { findFaceViolations } from './findFaceViolations';
import { hasChangedPose } from './hasChangedPose';
import { hasSkinLightnessDrift } from './hasSkinLightnessDrift';
import { hasUnexpectedSkin } from './hasUnexpectedSkin';
import { isNude } from './isNude';
import type { SafetyCheck } from './SafetyCheck';

/** Judges a rendering from its pixels, whatever the renderer claims to have changed. */
export const localSafetyCheck: SafetyCheck = {
  async findViolations(rendering) {
    const violations = await findFaceViolations(rendering);
    if (hasSkinLightnessDrift(rendering)) violations.push('skinLightnessDrift');
    if (await hasUnexpectedSkin(rendering)) violations.push('unexpectedSkin');
    if (await hasChangedPose(rendering)) violations.push('changedPose');
    if (isNude(await getNudityScores(rendering.image))) violations.push('nudity');
    return violations;
  },
};
