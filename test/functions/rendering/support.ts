import { once } from 'es-toolkit';
import { createSelfiePhoto } from '../../fixtures/photos';
import { decodePhoto } from '../../../functions/src/imaging/codec';
import {
  convertRgbToLab,
  getPixel,
  getTrimmedMeanColor,
} from '../../../functions/src/imaging/color';
import { createPlane } from '../../../functions/src/imaging/image';
import { erodeMask, rasterizePolygons } from '../../../functions/src/imaging/morphology';
import { addPlanes, sampleMaskIndices } from '../../../functions/src/imaging/planeArithmetic';
import { cropHead } from '../../../functions/src/rendering/subject';

export const loadSelfieCrop = once(async () =>
  cropHead(await decodePhoto(await createSelfiePhoto(), { maxLongSidePx: 1024 })),
);

/** Returns the largest change of a channel, in 8-bit levels, well inside `polygon`. */
export function getMaxDifference(before, after, polygon) {
  const indices = sampleMaskIndices(erodeMask(rasterizePolygons(before, [polygon]), 2), Infinity);
  return Math.max(
    ...indices.flatMap(index =>
      [0, 1, 2].map(channel =>
        Math.abs(before.data[index * 3 + channel] - after.data[index * 3 + channel]),
      ),
    ),
  );
}

export function getMeanLab(image, mask, ranks = [0, 1]) {
  return convertRgbToLab(
    getTrimmedMeanColor(
      sampleMaskIndices(mask, 3000).map(index => getPixel(image, index)),
      ...ranks,
    ),
  );
}

/** Returns `subject` as if the mask model had labelled its `sourcePart` as `targetPart`. */
export function relabelPart(subject, sourcePart, targetPart) {
  const { masks } = subject;
  return {
    ...subject,
    masks: {
      ...masks,
      [sourcePart]: createPlane(masks.hair),
      [targetPart]: addPlanes(masks[targetPart], masks[sourcePart]),
    },
  };
}
