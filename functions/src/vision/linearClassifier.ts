export interface LinearClassifier<Label extends string> {
  classes: { label: Label; bias: number; weights: number[] }[];
}

export interface Prediction<Label extends string> {
  label: Label;
  probability: number;
}

export function getDotProduct(first: ArrayLike<number>, second: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index] * second[index];
  return sum;
}

/** Returns the softmax probability of each class, most probable first. */
export function predictClasses<Label extends string>(
  { classes }: LinearClassifier<Label>,
  features: ArrayLike<number>,
): Prediction<Label>[] {
  const logits = classes.map(({ bias, weights }) => bias + getDotProduct(weights, features));
  const exponentials = logits.map(logit => Math.exp(logit - Math.max(...logits)));
  const total = exponentials.reduce((sum, value) => sum + value);
  return classes
    .map(({ label }, index) => ({ label, probability: exponentials[index] / total }))
    .sort((first, second) => second.probability - first.probability);
}
