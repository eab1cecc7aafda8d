import type { FaceShape } from '../../../contract/faceShape';
import type { AppliedItem, BestLookParams } from '../../../contract/generate';
import type { RgbImage } from '../imaging/image';
import { applyMakeup, restoreSkinLightness } from './makeup/applyMakeup';
import { describeMakeup } from './makeup/describeMakeup';
import type { Rendering } from './Rendering';
import { type HairStyle, restyleHair } from './restyleHair';
import { selectBestLookHair } from './selectBestLookHair';
import { createRendering, cropHead } from './subject';

function describeHair({ cut, color }: HairStyle, faceShape: FaceShape): AppliedItem {
  const description = cut
    ? `${cut.name}. ${cut.reasons[faceShape]}`
    : 'Your own cut, in a color that suits you';
  return { area: 'hair', description, colors: color ? [{ name: color.name, hex: color.hex }] : [] };
}

export async function renderBestLook(
  photo: RgbImage,
  { bestLookAdvice: advice, makeupIntensity, keepHair }: BestLookParams,
  seed: number,
): Promise<Rendering> {
  const crop = await cropHead(photo);
  const { subject } = crop;
  const makeupImage = applyMakeup(subject, advice, makeupIntensity, seed);
  const style = keepHair ? null : selectBestLookHair(subject, advice.hair);
  const restyled = style && (await restyleHair({ ...subject, image: makeupImage }, style, seed));
  return {
    ...createRendering(crop, restoreSkinLightness(restyled?.image ?? makeupImage, subject)),
    salonCard: restyled?.salonCard,
    appliedItems: [
      ...describeMakeup(advice, makeupIntensity),
      ...(style ? [describeHair(style, advice.hair.faceShape)] : []),
    ],
  };
}
