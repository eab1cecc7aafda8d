import { range } from 'es-toolkit';
import { computeRgb, getPixel, getTrimmedMeanColor, type Rgb } from '../../../imaging/color';
import { smoothClosedCurve } from '../../../imaging/curves';
import { getDistance, type Point } from '../../../imaging/geometry';
import { type RgbImage, samplePlane } from '../../../imaging/image';
import { lerp, smoothstep } from '../../../imaging/math';
import { paintPolygons } from '../../../imaging/paint';
import { sampleMaskIndices } from '../../../imaging/planeArithmetic';
import { LANDMARK } from '../../../vision/faceLandmarks';
import { getLandmarks, type Landmark } from '../../../vision/faceMesh';
import { convertToHeadSpace, projectToImage } from '../../../vision/headFrame';
import type { Subject } from '../../subject';
import { rasterizeFaceShape } from './layout';

/** The extent of the outlines below. */
const TEMPLATE_CM = { width: 1.7, bottom: -2.85, top: 3.15 };
const SEARCH_STEP_CM = 0.2;
const SEARCH_POINTS = range(2, 15).flatMap(column =>
  range(-20, 23).map(row => ({ outwardCm: column * SEARCH_STEP_CM, upCm: row * SEARCH_STEP_CM })),
);
const MIN_VISIBLE_AREA_CM2 = 2;
const MIN_EAR_HEIGHT_CM = 5.4;
const HIDDEN_EAR_WIDTH_CM = 1.35;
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

/** Maps centimeters outward from and above the edge of a cheek to image pixels. */
function projectEarPoint(
  { frame }: Subject,
  cheekEdge: Landmark,
  outwardCm: number,
  upCm: number,
): Point {
  const [x, y, z] = convertToHeadSpace(frame, cheekEdge);
  return projectToImage(frame, [
    x + Math.sign(x) * outwardCm,
    y + upCm,
    z - BACKWARD_SLANT * outwardCm,
  ]);
}

/** Returns the extent of the ear: that of its visible part, completed to a plausible size. */
function measureEar(subject: Subject, cheekEdge: Landmark): typeof TEMPLATE_CM {
  const visiblePoints = SEARCH_POINTS.filter(({ outwardCm, upCm }) => {
    const { x, y } = projectEarPoint(subject, cheekEdge, outwardCm, upCm);
    return samplePlane(subject.masks.faceSkin, x, y) > 0.5;
  });
  if (visiblePoints.length * SEARCH_STEP_CM ** 2 < MIN_VISIBLE_AREA_CM2) {
    return { ...TEMPLATE_CM, width: HIDDEN_EAR_WIDTH_CM };
  }
  const heightsCm = visiblePoints.map(point => point.upCm);
  const bottom = Math.min(...heightsCm, TEMPLATE_CM.top - MIN_EAR_HEIGHT_CM);
  return {
    width: Math.max(...visiblePoints.map(point => point.outwardCm)) + SEARCH_STEP_CM / 2,
    bottom,
    top: Math.max(...heightsCm, bottom + MIN_EAR_HEIGHT_CM),
  };
}

/** Draws the parts of the ears that hair hides in the photo, in the color of each cheek. */
export function drawHiddenEars(canvas: RgbImage, subject: Subject): void {
  const { face, frame, masks } = subject;
  const faceShape = rasterizeFaceShape(subject);
  const getOpacity = (index: number): number =>
    smoothstep(0.03, 0.25, masks.hair.data[index]) *
    (1 - faceShape.data[index]) *
    smoothstep(0.9, 0.5, masks.background.data[index]);
  for (const cheekEdge of getLandmarks(face, [LANDMARK.leftCheekEdge, LANDMARK.rightCheekEdge])) {
    const { width, bottom, top } = measureEar(subject, cheekEdge);
    const cheekColor = getCheekColor(subject, cheekEdge);
    for (const { outline, gains, featherCm } of EAR_SHAPES) {
      const polygon = outline.map(([outwardCm, upCm]) => {
        const heightFraction = (upCm - TEMPLATE_CM.bottom) / (TEMPLATE_CM.top - TEMPLATE_CM.bottom);
        return projectEarPoint(
          subject,
          cheekEdge,
          (outwardCm * width) / TEMPLATE_CM.width,
          lerp(bottom, top, heightFraction),
        );
      });
      const color = computeRgb(channel => cheekColor[channel] * gains[channel]);
      paintPolygons(
        canvas,
        [smoothClosedCurve(polygon)],
        color,
        featherCm * frame.pixelsPerCm,
        getOpacity,
      );
    }
  }
}
