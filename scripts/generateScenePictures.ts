import path from 'node:path';
import { deburr, kebabCase } from 'es-toolkit';
import { SCENE_LOCATION_LABELS } from '../contract/scene';
import { createSharpPipeline } from '../functions/src/imaging/codec';
import { computePlane } from '../functions/src/imaging/image';
import { loadOpenCv } from '../functions/src/imaging/openCv';
import { renderBackdrop } from '../functions/src/rendering/scene/renderBackdrop';
import { parseScene } from '../functions/src/rendering/scene/text/parseScene';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/scenes');
const PICTURE_SIZE = { width: 240, height: 240 };
const SEED = 7;

/** Renders each location without a person, into the app's assets. */
async function generateScenePictures(): Promise<void> {
  await loadOpenCv();
  for (const label of SCENE_LOCATION_LABELS) {
    const backdrop = await renderBackdrop({
      request: parseScene(label),
      backgroundMask: computePlane(PICTURE_SIZE, () => 1),
      isLitFromRight: false,
      exposure: 1,
      seed: SEED,
    });
    await createSharpPipeline(backdrop)
      .resize(PICTURE_SIZE)
      .toFile(path.join(OUTPUT_DIRECTORY, `${kebabCase(deburr(label))}.webp`));
  }
}

void generateScenePictures();
