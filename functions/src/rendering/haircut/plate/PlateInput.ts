import { mapValues } from 'es-toolkit';
import { type Box, growBox } from '../../../imaging/geometry';
import type { Plane } from '../../../imaging/image';
import { getMaskBox } from '../../../imaging/morphology';
import type { Random } from '../../../imaging/random';
import { cropPlane } from '../../../imaging/resample';
import { cropSubject, type Subject } from '../../subject';
import type { Head } from '../head';
import type { Layout } from './layout';

/** The input of each stage that builds the plate: the photo without its hair. */
export interface PlateInput {
  subject: Subject;
  reduced: Subject;
  /** In the pixels of `subject`. */
  head: Head;
  layout: Layout;

  keepsEars: boolean;
  grainLevels: number;
  /** White noise, in the size of `subject`. */
  noise: Plane;
  random: Random;
}

/** Returns `input` restricted to `marginCm` around the reduced `mask`, and that area's box in the photo. */
export function cropPlateInput(
  input: PlateInput,
  mask: Plane,
  marginCm: number,
): { input: PlateInput; box: Box } {
  const { subject, reduced, layout } = input;
  const reducedBox = growBox(getMaskBox(mask), marginCm * reduced.frame.pixelsPerCm, mask);
  const [scaleX, scaleY] = [subject.image.width / mask.width, subject.image.height / mask.height];
  const box = {
    left: Math.round(reducedBox.left * scaleX),
    top: Math.round(reducedBox.top * scaleY),
    width: Math.floor(reducedBox.width * scaleX),
    height: Math.floor(reducedBox.height * scaleY),
  };
  const croppedSubject = cropSubject(subject, box);
  return {
    box,
    input: {
      ...input,
      subject: croppedSubject,
      reduced: cropSubject(reduced, reducedBox),
      head: { ...input.head, frame: croppedSubject.frame },
      layout: mapValues(layout, plane => cropPlane(plane, reducedBox)),

      noise: cropPlane(input.noise, box),
    },
  };
}
