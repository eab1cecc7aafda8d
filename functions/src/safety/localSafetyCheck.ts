import { getNudityScores } from '../vision/mobileNet';
import { findFaceViolations } from './findFaceViolations';
import { hasChangedPose } from './hasChangedPose';
import { hasExtraFace } from './hasExtraFace';
import { hasSkinLightnessDrift } from './hasSkinLightnessDrift';
import { hasUnexpectedSkin } from './hasUnexpectedSkin';
import { isNude } from './isNude';
import type { SafetyCheck, Violation } from './SafetyCheck';

/** Judges a rendering from its pixels, whatever the renderer claims to have changed. */
export const localSafetyCheck: SafetyCheck = {
  async findViolations(rendering) {
    // The nudity and identity networks run on the worker thread, beside the other criteria.
    const violations = await Promise.all([
      reportViolation('nudity', getNudityScores(rendering.image).then(isNude)),
      findFaceViolations(rendering),
      reportViolation('extraFace', hasExtraFace(rendering)),
      reportViolation('unexpectedSkin', hasUnexpectedSkin(rendering)),
      reportViolation('changedPose', hasChangedPose(rendering)),
    ]);
    if (hasSkinLightnessDrift(rendering)) violations.push(['skinLightnessDrift']);
    return violations.flat();
  },
};

async function reportViolation(
  violation: Violation,
  isViolated: Promise<boolean>,
): Promise<Violation[]> {
  return (await isViolated) ? [violation] : [];
}
