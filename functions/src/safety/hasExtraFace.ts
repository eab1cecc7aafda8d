import { type RgbImage, samplePlane } from '../imaging/image';
import type { Rendering } from '../rendering/Rendering';
import { detectFaces } from '../vision/faceDetection';
import { type Face, getFaceSquare } from '../vision/faceMesh';

/** Whether the result has more faces than the source, apart from the person's own. */
export async function hasExtraFace({
  image,
  source,
  sourceMasks,
  sourcePose,
}: Rendering): Promise<boolean> {
  const isOtherFace = (face: Face): boolean => {
    const { x, y } = getFaceSquare(face, 1).center;
    // In a try-on, a face on the body is a print on the garment.
    return sourcePose
      ? [sourceMasks.faceSkin, sourceMasks.bodySkin, sourceMasks.clothes].every(
          mask => samplePlane(mask, x, y) < 0.3,
        )
      : samplePlane(sourceMasks.faceSkin, x, y) < 0.3;
  };
  const countOtherFaces = async (photo: RgbImage): Promise<number> =>
    (await detectFaces(photo)).filter(isOtherFace).length;
  const faceCount = await countOtherFaces(image);
  return faceCount > 0 && faceCount > (await countOtherFaces(source));
}
