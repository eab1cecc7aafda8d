import type { Cut } from '../../catalog/Cut';
import type { RgbImage } from '../../imaging/image';
import { dilateMask } from '../../imaging/morphology';
import { createWhiteNoise } from '../../imaging/noise';
import { addPlanes, smoothstepPlane } from '../../imaging/planeArithmetic';
import { createRandom } from '../../imaging/random';
import { resizePlane } from '../../imaging/resample';
import type { HairEditInput } from '../HairEditInput';
import { reduceSubject } from '../subject';
import { compositeHair } from './compositeHair';
import { fitHead } from './fitHead';
import { createLayout, createOccluder } from './plate/layout';
import { removeHair } from './plate/removeHair';
import { renderHairLayer } from './renderHairLayer';

/** Replaces the person's hair with `cut`. */
export function renderHaircut(
  { subject, lighting, hairColor, seed }: HairEditInput,
  cut: Cut,
): RgbImage {
  const keepsEars = cut.groom.generator !== 'draped';
  const reduced = reduceSubject(subject);
  const reducedHead = fitHead(reduced);
  const head = { ...reducedHead, frame: subject.frame };
  const layout = createLayout(reduced, reducedHead, keepsEars);
  const occluder = createOccluder(layout, subject);
  const hair = renderHairLayer({ head, cut, occluder, sideBalance: lighting.sideBalance, seed });

  const exposed = dilateMask(
    smoothstepPlane(0.99, 0.97, resizePlane(hair.coverage, reduced.image)),
    0.5 * reduced.frame.pixelsPerCm,
  );
  const noise = createWhiteNoise(subject.image, seed);
  const plate = removeHair({
    subject,
    reduced,
    head,
    layout,
    exposed,
    keepsEars,
    grainLevels: lighting.grainLevels,
    noise,
    random: createRandom(seed),
  });
  return compositeHair({
    plate,
    hair,
    shadowReceiver: occluder.alpha,
    skin: addPlanes(subject.masks.faceSkin, subject.masks.bodySkin),
    hairColor,
    lighting,
    pixelsPerCm: head.frame.pixelsPerCm,
    noise,
  });
}
