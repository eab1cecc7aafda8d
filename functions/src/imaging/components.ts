import { maxBy, range } from 'es-toolkit';
import { createPlane, type Plane } from './image';
import { convertPlaneToMat, cv, filterPlane, withMats } from './openCv';
import { addPlanes, invertMask, thresholdPlane } from './planeArithmetic';

export interface Component {
  label: number;
  areaPx: number;
  touchesBorder: boolean;
}

/** Returns the binary mask of those 4-connected components of `mask` that `select` returns. */
export function selectComponents(
  mask: Plane,
  select: (components: Component[]) => Component[],
): Plane {
  return withMats(track => {
    const binary = track(convertPlaneToMat(mask));
    binary.convertTo(binary, cv.CV_8U);
    const [labels, stats, centroids] = range(3).map(() => track(new cv.Mat()));
    const labelCount = cv.connectedComponentsWithStats(binary, labels, stats, centroids, 4);
    const components = range(1, labelCount).map(label => {
      const [left, top, width, height, areaPx] = stats.data32S.subarray(label * stats.cols);
      const touchesBorder =
        left === 0 || top === 0 || left + width === mask.width || top + height === mask.height;
      return { label, areaPx, touchesBorder };
    });
    const isSelected = new Uint8Array(labelCount);
    for (const { label } of select(components)) isSelected[label] = 1;
    const result = createPlane(mask);
    const pixelLabels = labels.data32S;
    for (let index = 0; index < pixelLabels.length; index++) {
      result.data[index] = isSelected[pixelLabels[index]];
    }
    return result;
  });
}

/** Keeps the components with at least `minAreaRatio` of the area of the largest. */
export function keepLargeComponents(mask: Plane, minAreaRatio = 1): Plane {
  return selectComponents(mask, components => {
    const maxAreaPx = maxBy(components, ({ areaPx }) => areaPx)?.areaPx ?? 0;
    return components.filter(({ areaPx }) => areaPx >= minAreaRatio * maxAreaPx);
  });
}

export function fillHoles(mask: Plane, maxHoleAreaPx = Infinity): Plane {
  const binary = thresholdPlane(mask, 0.5);
  const holes = selectComponents(invertMask(binary), components =>
    components.filter(({ areaPx, touchesBorder }) => !touchesBorder && areaPx <= maxHoleAreaPx),
  );
  return addPlanes(binary, holes);
}

/** Binary opening or closing with a square of side 2 × `radiusPx` + 1. */
export function morphMask(mask: Plane, operation: 'open' | 'close', radiusPx: number): Plane {
  const sizePx = 2 * Math.round(radiusPx) + 1;
  return filterPlane(mask, (input, output, track) => {
    input.convertTo(input, cv.CV_8U);
    const kernel = track(cv.getStructuringElement(cv.MORPH_RECT, new cv.Size(sizePx, sizePx)));
    cv.morphologyEx(input, output, operation === 'open' ? cv.MORPH_OPEN : cv.MORPH_CLOSE, kernel);
  });
}
