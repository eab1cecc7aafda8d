import { meanBy } from 'es-toolkit';
import { computeRgb, getPixel, getTrimmedMeanColor, type Rgb } from '../../../imaging/color';
import { smoothClosedCurve } from '../../../imaging/curves';
import { getDistance, type Point } from '../../../imaging/geometry';
import { type Plane, type RgbImage, samplePlane } from '../../../imaging/image';
import { sampleMaskIndices } from '../../../imaging/planeArithmetic';
import { paintPolygons } from '../../../imaging/paint';
import { LANDMARK } from '../../../vision/faceLandmarks';
import { convertToHeadSpace, projectToImage } from '../../../vision/headFrame';
import type { Subject } from '../../subject';

/** An ear is drawn if hair hides more than this fraction of its outline. */
const MIN_HIDDEN_FRACTION = 0.5;
/** The ear slants backward by this distance for each centimeter that it stands out. */
const BACKWARD_SLANT = 1.3;
const CHEEK_SAMPLE_RADIUS_CM = 4;

interface EarShape {
  /** Pairs of centimeters: outward from the edge of the cheek, and up from it. */
  outline: number[][];
  /** Multiplies the color of the cheek. */
  gains: Rgb;
  featherCm: number;
}

/** The front view of an ear, from back to front: helix, scapha, antihelix, concha and lobe. */
const EAR_SHAPES: EarShape[] = [
  {
    outline: [
      [-0.8, 2],
      [0.3, 2.8],
      [1.1, 3.3],
      [1.75, 2.6],
      [1.7, 1],
      [1.2, -0.7],
      [0.7, -1.7],
      [0.45, -2.7],
      [-0.3, -2.9],
      [-1, -2],
    ],
    gains: [0.92, 0.85, 0.84],
    featherCm: 0.04,
  },
  {
    outline: [
      [0.2, 2.1],
      [1.05, 2.85],
      [1.45, 2.3],
      [1.4, 0.9],
      [0.85, -0.8],
      [0, -0.6],
    ],
    gains: [0.7, 0.57, 0.55],
    featherCm: 0.08,
  },
  {
    outline: [
      [0.5, 1.7],
      [0.95, 2.25],
      [1.25, 1.5],
      [1.15, 0.3],
      [0.7, -1],
      [0.3, -0.7],
    ],
    gains: [0.97, 0.89, 0.87],
    featherCm: 0.08,
  },
  {
    outline: [
      [-0.5, 1.7],
      [0.6, 1.3],
      [0.85, 0.4],
      [0.45, -0.8],
      [-0.5, -1.2],
    ],
    gains: [0.52, 0.4, 0.38],
    featherCm: 0.12,
  },
  {
    outline: [
      [-0.2, -1.4],
      [0.5, -1.4],
      [0.3, -2.4],
      [-0.2, -2.5],
    ],
    gains: [0.98, 0.89, 0.88],
    featherCm: 0.12,
  },
];

function getCheekColor({ image, masks, frame }: Subject, cheekEdge: Point): Rgb {
  const indices = sampleMaskIndices(masks.faceSkin, 2000).filter(
    index =>
      getDistance(cheekEdge, { x: index % image.width, y: index / image.width }) <
      CHEEK_SAMPLE_RADIUS_CM * frame.pixelsPerCm,
  );
  return getTrimmedMeanColor(
    indices.map(index => getPixel(image, index)),
    0.3,
    0.8,
  );
}

/** Draws each ear that hair hides in the photo, in the color of its cheek. */
export function drawHiddenEars(canvas: RgbImage, subject: Subject, headShape: Plane): void {
  const { face, frame, masks } = subject;
  for (const cheekEdge of [
    face.landmarks[LANDMARK.leftCheekEdge],
    face.landmarks[LANDMARK.rightCheekEdge],
  ]) {
    const [edgeX, edgeY, edgeZ] = convertToHeadSpace(frame, cheekEdge);
    const projectOutline = ({ outline }: EarShape): Point[] =>
      smoothClosedCurve(
        outline.map(([outward, up]) =>
          projectToImage(frame, [
            edgeX + Math.sign(edgeX) * outward,
            edgeY + up,
            edgeZ - BACKWARD_SLANT * outward,
          ]),
        ),
      );
    const hiddenFraction = meanBy(projectOutline(EAR_SHAPES[2]), ({ x, y }) =>
      samplePlane(masks.hair, x, y),
    );
    if (hiddenFraction < MIN_HIDDEN_FRACTION) continue;
    const cheekColor = getCheekColor(subject, cheekEdge);
    for (const shape of EAR_SHAPES) {
      const color = computeRgb(channel => cheekColor[channel] * shape.gains[channel]);
      paintPolygons(
        canvas,
        [projectOutline(shape)],
        color,
        shape.featherCm * frame.pixelsPerCm,
        index => 1 - headShape.data[index],
      );
    }
  }
}
