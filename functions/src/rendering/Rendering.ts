import type { AppliedItem } from '../../../contract/generate';
import type { SalonCard } from '../../../contract/salonCard';
import type { RgbImage } from '../imaging/image';
import type { Face } from '../vision/faceMesh';
import type { PartMasks } from '../vision/partMasks';
import type { Pose } from '../vision/pose';

/** A renderer's output, with what the safety check needs to compare it with its source. */
export interface Rendering {
  image: RgbImage;
  /** The input photo in the framing and size of `image`. */
  source: RgbImage;
  /** Null for a body photo whose face is cropped out or too small to fit. */
  sourceFace: Face | null;
  /** The masks of `source`, in its size. */
  sourceMasks: PartMasks;
  /** Present for a try-on. */
  sourcePose?: Pose;
  salonCard?: SalonCard;
  appliedItems?: AppliedItem[];
}
