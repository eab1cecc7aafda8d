import { range } from 'es-toolkit';
import { getTrimmedMeanColor } from '../../imaging/color';
import type { RgbImage } from '../../imaging/image';
import { getPolygonColors, visitPolygonPixels } from '../../imaging/paint';
import { LANDMARK } from '../../vision/faceLandmarks';
import { getLitColor } from '../photoLighting';
import type { MakeupInput } from './MakeupInput';
import { offsetOnFace } from './offsetOnFace';
import { type Finish, getPigmentGains, tintPixel } from './pigment';

const OUTLINE_POINT_COUNT = 16;
const FEATHER_CM = 0.85;
const FINISH: Finish = { chroma: 0.85, coverage: 0.25, maxLuminanceGain: 1 };

/** Ellipses, placed outward from and above the center of the cheek. */
const PLACEMENTS = {
  apples: { outwardCm: 0.1, upCm: 0, lengthCm: 1.7, widthCm: 1.4, slope: 0 },
  cheekbones: { outwardCm: 0.9, upCm: 0.6, lengthCm: 1.9, widthCm: 1.1, slope: 0.6 },
  horizontal: { outwardCm: 0.5, upCm: 0.3, lengthCm: 2.3, widthCm: 1.05, slope: 0.05 },
};

export function applyBlush(
  canvas: RgbImage,
  { subject, advice, strength, lightColor, skin }: MakeupInput,
): void {
  const { image, face, frame } = subject;
  const { outwardCm, upCm, lengthCm, widthCm, slope } = PLACEMENTS[advice.cheeks.placement];
  for (const side of [-1, 1]) {
    const cheek = face.landmarks[side < 0 ? LANDMARK.leftCheek : LANDMARK.rightCheek];
    const outline = range(OUTLINE_POINT_COUNT).map(index => {
      const angleRad = (2 * Math.PI * index) / OUTLINE_POINT_COUNT;
      const alongCm = lengthCm * Math.cos(angleRad);
      return offsetOnFace(
        frame,
        cheek,
        side * (outwardCm + alongCm),
        upCm + slope * alongCm + widthCm * Math.sin(angleRad),
      );
    });
    const surface = getTrimmedMeanColor(getPolygonColors(image, outline), 0.4, 0.8);
    const gains = getPigmentGains(surface, getLitColor(advice.cheeks.color, lightColor), FINISH);
    visitPolygonPixels(canvas, [outline], FEATHER_CM * frame.pixelsPerCm, (index, coverage) =>
      tintPixel(canvas, index, gains, coverage * skin.data[index] * strength.blush),
    );
  }
}
