import { range } from 'es-toolkit';
import { getDistance, mapSquarePoint, type Point, type RotatedSquare } from '../imaging/geometry';
import type { RgbImage } from '../imaging/image';
import { extractSquare } from '../imaging/resample';
import { applySigmoid, defineLiteRtModel } from './liteRtModel';

const BOX_VALUE_COUNT = 4;
/** Detections whose centers are closer than this fraction of their size show one object. */
const MIN_CENTER_DISTANCE = 0.5;

/** In image pixels. */
export interface Detection {
  score: number;
  center: Point;
  sizePx: number;
  keypoints: Point[];
}

interface DetectorOptions {
  fileName: string;
  inputSizePx: number;
  anchorGrids: { cellCount: number; anchorsPerCell: number }[];
  minScore: number;
}

/** Returns the distinct detections inside `square`, highest score first. */
export type Detect = (image: RgbImage, square: RotatedSquare) => Promise<Detection[]>;

/** Non-maximum suppression. */
export function suppressOverlaps(detections: Detection[]): Detection[] {
  const kept: Detection[] = [];
  for (const detection of detections.toSorted((first, second) => second.score - first.score)) {
    const isDuplicate = kept.some(
      other =>
        getDistance(other.center, detection.center) <
        MIN_CENTER_DISTANCE * Math.max(other.sizePx, detection.sizePx),
    );
    if (!isDuplicate) kept.push(detection);
  }
  return kept;
}

/** Defines a single-shot detector of the BlazeFace family. */
export function defineAnchorDetector({
  fileName,
  inputSizePx,
  anchorGrids,
  minScore,
}: DetectorOptions): Detect {
  const runModel = defineLiteRtModel({ fileName, blackLevel: -1 });
  const anchors = anchorGrids.flatMap(({ cellCount, anchorsPerCell }) =>
    range(cellCount * cellCount * anchorsPerCell).map(anchorIndex => {
      const cellIndex = Math.floor(anchorIndex / anchorsPerCell);
      return {
        x: ((cellIndex % cellCount) + 0.5) / cellCount,
        y: (Math.floor(cellIndex / cellCount) + 0.5) / cellCount,
      };
    }),
  );
  return async (image, square) => {
    const outputs = await runModel(extractSquare(image, square, inputSizePx));
    const [logits, regressions] = outputs.toSorted((first, second) => first.length - second.length);
    const valueCount = regressions.length / anchors.length;
    const detections = anchors.flatMap((anchor, anchorIndex) => {
      const score = applySigmoid(logits[anchorIndex]);
      if (score < minScore) return [];
      const values = regressions.subarray(anchorIndex * valueCount, (anchorIndex + 1) * valueCount);
      const getPoint = (offset: number): Point =>
        mapSquarePoint(
          square,
          anchor.x + values[offset] / inputSizePx,
          anchor.y + values[offset + 1] / inputSizePx,
        );
      const sizePx = (values[2] / inputSizePx) * square.sizePx;
      return {
        score,
        center: getPoint(0),
        sizePx,
        keypoints: range(BOX_VALUE_COUNT, valueCount, 2).map(getPoint),
      };
    });
    return suppressOverlaps(detections);
  };
}
