import type { Plane } from '../../../imaging/image';
import type { Random } from '../../../imaging/random';
import type { Subject } from '../../subject';
import type { Head } from '../head';
import type { Layout } from './layout';

/** The input of each stage that builds the plate: the photo without its hair. */
export interface PlateInput {
  subject: Subject;
  reduced: Subject;
  /** In the pixels of `subject`. */
  head: Head;
  layout: Layout;
  /** At the reduced size: 0 where the new hair hides the plate, so that no detail is needed. */
  exposed: Plane;
  keepsEars: boolean;
  grainLevels: number;
  random: Random;
}
