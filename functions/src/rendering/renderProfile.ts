import type { ProfileParams } from '../../../contract/generate';
import type { RgbImage } from '../imaging/image';
import { runOnThisThread } from '../worker/runInWorker';
import { estimatePhotoLighting } from './photoLighting';
import type { Rendering } from './Rendering';
import { compositePerson } from './scene/compositePerson';
import { cutOutPerson } from './scene/cutOutPerson';
import { frameProfile } from './scene/frameProfile';
import { renderBackdrop } from './scene/renderBackdrop';
import { cropHead } from './subject';

const PROFILE_SIZE_PX = 1024;
/** Below this imbalance the face is lit evenly, and the scene may be lit from either side. */
const MIN_SIDE_BALANCE = 0.2;

export async function renderProfile(
  photo: RgbImage,
  { scene }: ProfileParams,
  seed: number,
): Promise<Rendering> {
  // The text libraries take a third of a second to load, which the other renderers need not wait for.
  const { parseScene } = await import('./scene/text/parseScene');
  const request = parseScene(scene);
  const subject = frameProfile((await cropHead(photo)).subject, PROFILE_SIZE_PX);
  const lighting = estimatePhotoLighting(subject);

  const isLitFromRight =
    Math.abs(lighting.sideBalance) < MIN_SIDE_BALANCE ? seed % 2 === 1 : lighting.sideBalance > 0;
  const lightSide = isLitFromRight ? 1 : -1;
  const [backdrop, matte] = await Promise.all([
    renderBackdrop({
      request,
      backgroundMask: subject.masks.background,
      isLitFromRight,
      exposure: lighting.lightColor[1],
      seed,
    }),
    runOnThisThread(() => cutOutPerson(subject)),
  ]);
  const image = compositePerson({ subject, matte, lighting, backdrop, lightSide, seed });
  return { image, source: subject.image, sourceFace: subject.face, sourceMasks: subject.masks };
}
