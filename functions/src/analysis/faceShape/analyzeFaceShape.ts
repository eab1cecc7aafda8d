import type { SelfieAnalysis } from '../../../../contract/analyze';
import type { FaceMeasurement, FaceShape } from '../../../../contract/faceShape';
import type { Portrait } from '../Portrait';
import { classifyFaceShape } from './classifyFaceShape';
import { createFaceDiagram } from './createFaceDiagram';
import { typicalRanges } from './faceShapeModel.json';
import { measureFaceGeometry } from './measureFaceGeometry';

const CLOSE_RUNNER_UP_RATIO = 0.5;
/** In cheek widths. */
const OPEN_MOUTH_HEIGHT = 0.04;

const DESCRIPTION_BY_SHAPE: Record<FaceShape, string> = {
  oval: 'oval: balanced, with a jaw that curves gently into the chin',
  round: 'round: full at the cheeks, with a soft jawline',
  square: 'square: straight at the sides, with a defined jawline',
  heart: 'a heart: open at the top and tapering to the chin',
  oblong: 'oblong: long lines, with an even width from top to bottom',
  diamond: 'a diamond: widest at the cheekbones, narrower above and below',
};

export function analyzeFaceShape(
  portrait: Portrait,
): Pick<SelfieAnalysis, 'faceShape' | 'secondaryFaceShape' | 'faceShapeDetails'> {
  const geometry = measureFaceGeometry(portrait);
  const [best, runnerUp] = classifyFaceShape(geometry);
  const diagram = createFaceDiagram(geometry);
  const isRunnerUpClose = runnerUp.probability > CLOSE_RUNNER_UP_RATIO * best.probability;
  const sentences = [
    describeMeasurements(diagram.measurements),
    `Together with the curve of your jaw and chin, that is closest to ${DESCRIPTION_BY_SHAPE[best.label]}.`,
  ];
  if (isRunnerUpClose && geometry.mouthOpening > OPEN_MOUTH_HEIGHT) {
    sentences.push('A smile moves the jaw, so a scan with your lips closed is more exact.');
  }
  return {
    faceShape: best.label,
    secondaryFaceShape: runnerUp.label,
    faceShapeDetails: { ...diagram, isRunnerUpClose, reasoning: sentences.join(' ') },
  };
}

function describeMeasurements([length, forehead, , jaw]: FaceMeasurement[]): string {
  const describeWidth = (width: FaceMeasurement): string =>
    `${Math.round(100 * width.ratio)}% (${compareWithTypical(width, 'narrower', 'wider')})`;
  return (
    `Your face is ${length.ratio.toFixed(2)} times as long as it is wide (${compareWithTypical(length, 'shorter', 'longer')}). ` +
    `Against the width of your cheekbones, your forehead measures ${describeWidth(forehead)} and your jaw ${describeWidth(jaw)}.`
  );
}

function compareWithTypical(
  { id, ratio }: FaceMeasurement,
  belowWord: string,
  aboveWord: string,
): string {
  const [low, high] = typicalRanges[id];
  if (ratio < low) return `${belowWord} than most`;
  return ratio > high ? `${aboveWord} than most` : 'about average';
}
