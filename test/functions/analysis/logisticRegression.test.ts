import { Matrix } from 'ml-matrix';
import { expect, test } from 'vitest';
import type { Example } from '../../../benchmarks/fitting/linearDiscriminant';
import { fitLogisticRegression } from '../../../benchmarks/fitting/logisticRegression';
import { predictClasses } from '../../../functions/src/vision/linearClassifier';

const round = { label: 'round', features: [0, 0] };
const oblong = { label: 'oblong', features: [2, 2] };

function fitClassifier(examples: Example<string>[], nuisanceCovariance = Matrix.zeros(2, 2)) {
  return fitLogisticRegression(examples, { ridgePenalty: 0.1, nuisanceCovariance });
}

test.each([round, oblong])('the classifier predicts $label for its example', example => {
  const [best] = predictClasses(fitClassifier([round, oblong]), example.features);
  expect(best.label).toBe(example.label);
});

test('a class with more examples is not more probable at the midpoint', () => {
  const [best] = predictClasses(fitClassifier([round, round, round, oblong]), [1, 1]);
  expect(best.probability).toBeCloseTo(0.5);
});

test('a feature with a large nuisance variance does not decide the class', () => {
  const [best] = predictClasses(fitClassifier([round, oblong], Matrix.diag([0, 100])), [0, 10]);
  expect(best.label).toBe('round');
});
