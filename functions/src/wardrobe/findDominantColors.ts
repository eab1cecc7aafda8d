import { range, sortBy, sumBy } from 'es-toolkit';
import { ApiError } from '../../../contract/errors';
import {
  convertRgbToLab,
  getDeltaE2000,
  getPixel,
  getTrimmedMeanColor,
  type Lab,
  type Rgb,
} from '../imaging/color';
import type { Plane, RgbImage } from '../imaging/image';
import { lerp } from '../imaging/math';
import { erodeMask, getMaskBox } from '../imaging/morphology';
import { cv, withMats } from '../imaging/openCv';
import { sampleMaskIndices } from '../imaging/planeArithmetic';
import { resizeImage, resizePlane, scaleSize } from '../imaging/resample';

const ANALYSIS_LONG_SIDE_PX = 320;
const EDGE_MARGIN_PX = 2;
const SAMPLE_COUNT = 1200;
const CLUSTER_COUNT = 6;
/** OpenCV's flag for k-means++ seeding, which its type definitions lack. */
const KMEANS_PP_CENTERS = 2;
/** Folds and shadows change lightness but not the dye. */
const LIGHTNESS_WEIGHT = 0.45;
const MAX_SAME_DYE_DELTA_E = 11;
const MIN_AREA_SHARE = 0.1;
const MAX_COLOR_COUNT = 3;
const HEM_PROMINENCE = 0.25;

export interface GarmentColor {
  lab: Lab;
  /** The color's area, weighted toward the top of the garment, which is nearest to the face. */
  prominence: number;
}

interface Sample {
  color: Rgb;
  prominence: number;
}

/** Returns up to three colors of the area of `mask`, largest first. */
export function findDominantColors(photo: RgbImage, mask: Plane): GarmentColor[] {
  const samples = sampleGarment(photo, mask);
  if (samples.length < CLUSTER_COUNT) {
    throw new ApiError('no_garment', 'the garment is too thin to sample');
  }
  const dyes: Sample[][] = [];
  for (const cluster of sortBySize(clusterSamples(samples))) {
    const lab = compressLightness(getLitColor(cluster));
    const dye = dyes.find(
      other => getDeltaE2000(compressLightness(getLitColor(other)), lab) < MAX_SAME_DYE_DELTA_E,
    );
    if (dye) dye.push(...cluster);
    else dyes.push(cluster);
  }
  return sortBySize(dyes)
    .filter(dye => dye.length >= MIN_AREA_SHARE * samples.length)
    .slice(0, MAX_COLOR_COUNT)
    .map(dye => ({
      lab: getLitColor(dye),
      prominence: sumBy(dye, ({ prominence }) => prominence),
    }));
}

function sortBySize(clusters: Sample[][]): Sample[][] {
  return sortBy(clusters, [cluster => -cluster.length]);
}

function getLitColor(samples: Sample[]): Lab {
  return convertRgbToLab(
    getTrimmedMeanColor(
      samples.map(({ color }) => color),
      0.3,
      0.85,
    ),
  );
}

function compressLightness({ l, a, b }: Lab): Lab {
  return { l: lerp(50, l, LIGHTNESS_WEIGHT), a, b };
}

function sampleGarment(photo: RgbImage, mask: Plane): Sample[] {
  const image = resizeImage(
    photo,
    scaleSize(photo, ANALYSIS_LONG_SIDE_PX / Math.max(photo.width, photo.height)),
  );
  const interior = erodeMask(resizePlane(mask, image), EDGE_MARGIN_PX);
  const { top, height } = getMaskBox(interior);
  return sampleMaskIndices(interior, SAMPLE_COUNT).map(index => ({
    color: getPixel(image, index),
    prominence: lerp(1, HEM_PROMINENCE, (index / image.width - top) / height) ** 2,
  }));
}

function clusterSamples(samples: Sample[]): Sample[][] {
  const values = samples.flatMap(({ color }) =>
    Object.values(compressLightness(convertRgbToLab(color))),
  );
  const labels = withMats(track => {
    const output = track(new cv.Mat());
    cv.setRNGSeed(1);
    const criteria = new cv.TermCriteria(cv.TermCriteria_MAX_ITER, 10, 0);
    cv.kmeans(
      track(cv.matFromArray(samples.length, 3, cv.CV_32F, values)),
      CLUSTER_COUNT,
      output,
      criteria,
      2,
      KMEANS_PP_CENTERS,
    );
    return Array.from(output.data32S);
  });
  return range(CLUSTER_COUNT)
    .map(label => samples.filter((_sample, index) => labels[index] === label))
    .filter(cluster => cluster.length > 0);
}
