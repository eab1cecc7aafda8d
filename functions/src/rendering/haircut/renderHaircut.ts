import type { Cut } from '../../catalog/Cut';
import type { RgbImage } from '../../imaging/image';
import { createWhiteNoise } from '../../imaging/noise';
import { addPlanes } from '../../imaging/planeArithmetic';
import { createRandom } from '../../imaging/random';
import { runInWorker, runOnThisThread } from '../../worker/runInWorker';
import type { HairEditInput } from '../HairEditInput';
import { reduceSubject } from '../subject';
import { compositeHair } from './compositeHair';
import { createOccluder } from './createOccluder';
import { fitHead } from './fitHead';
import { createLayout } from './plate/layout';
import { removeHair } from './plate/removeHair';
import { renderScalpDensity } from './renderScalpDensity';

/** Replaces the person's hair with `cut`. The worker draws the new hair while this thread removes the old. */
export async function renderHaircut(
  { subject, lighting, hairColor, seed }: HairEditInput,
  cut: Cut,
): Promise<RgbImage> {
  const { image, masks, frame } = subject;
  const keepsEars = cut.groom.generator !== 'draped';
  const reduced = reduceSubject(subject);
  const reducedHead = fitHead(reduced);
  const head = { ...reducedHead, frame };
  const layout = createLayout(reduced, reducedHead, keepsEars);
  const occluder = createOccluder(reduced, reducedHead, layout, image);
  const noise = createWhiteNoise(image, seed);

  const [hair, { plate, scalpDensity }] = await Promise.all([
    runInWorker('renderStrands', { head, cut, occluder, sideBalance: lighting.sideBalance, seed }),
    runOnThisThread(() => ({
      plate: removeHair({
        subject,
        reduced,
        head,
        layout,
        keepsEars,
        grainLevels: lighting.grainLevels,
        noise,
        random: createRandom(seed),
      }),
      scalpDensity: renderScalpDensity(head, cut.groom, image),
    })),
  ]);
  const skin = addPlanes(masks.faceSkin, masks.bodySkin);
  return compositeHair({
    plate,
    hair,
    scalpDensity,
    shadowReceiver: occluder.alpha,
    skin,
    hairColor,
    lighting,
    pixelsPerCm: frame.pixelsPerCm,
    noise,
  });
}
