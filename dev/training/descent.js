import { softmax } from "../../server/sorter/classifier.js";

// Labels are those of whole sources, so some are wrong, and no example is trusted fully.
const LABEL_DOUBT = 0.04;

export function errorsOf(scores, label) {
  const doubt = LABEL_DOUBT / scores.length;
  return softmax(scores).map((chance, i) => chance - doubt - (i === label ? 1 - LABEL_DOUBT : 0));
}

export function nudgeRow(matrix, row, errors, step) {
  const width = errors.length;
  for (let i = 0, at = row * width; i < width; i++, at++) matrix[at] -= errors[i] * step;
}

/** Stochastic gradient descent, with a step that shrinks to nothing. */
export function descend(examples, { passes, rate }, random, learn) {
  const lessons = Array.from({ length: passes }, () => random.shuffled(examples)).flat();
  lessons.forEach((example, done) => learn(example, rate * (1 - done / lessons.length)));
}
