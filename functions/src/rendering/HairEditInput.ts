import type { Rgb } from '../imaging/color';
import type { PhotoLighting } from './photoLighting';
import type { Subject } from './subject';

export interface HairEditInput {
  subject: Subject;
  lighting: PhotoLighting;
  /** The linear median color of the resulting hair. */
  hairColor: Rgb;
  seed: number;
}
