import { bucketValue, runNetwork, scoreWords, softmax } from "../../server/sorter/classifier.js";
import { BUCKETS } from "../../server/sorter/createDescriber.js";

const WORDS = { passes: 2, rate: 1, dropout: 0.5 };
const NETWORK = { passes: 3, rate: 0.01, dropout: 0.15, width: 48 };
// Labels are those of whole sources, so some are wrong, and no example is trusted fully.
const LABEL_DOUBT = 0.04;

function errorsOf(scores, label) {
  const doubt = LABEL_DOUBT / scores.length;
  return softmax(scores).map((chance, i) => chance - doubt - (i === label ? 1 - LABEL_DOUBT : 0));
}

function nudgeRow(matrix, row, errors, step) {
  const width = errors.length;
  for (let i = 0, at = row * width; i < width; i++, at++) matrix[at] -= errors[i] * step;
}

function nudgeLayer(matrix, inputs, errors, step) {
  for (let row = 0; row < inputs.length; row++) {
    if (inputs[row] !== 0) nudgeRow(matrix, row, errors, inputs[row] * step);
  }
  nudgeRow(matrix, inputs.length, errors, step);
}

/** Stochastic gradient descent, with a step that shrinks to nothing. */
function descend(examples, { passes, rate }, random, learn) {
  const steps = passes * examples.length;
  let left = steps;
  for (let pass = 0; pass < passes; pass++) {
    for (const example of random.shuffled(examples)) learn(example, (rate * left--) / steps);
  }
}

function fitWords(categories, examples, random) {
  const wordWeights = new Float32Array(BUCKETS * categories.length);
  descend(examples, WORDS, random, ({ buckets, label }, step) => {
    const kept = buckets.filter(() => !random.chance(WORDS.dropout));
    const errors = errorsOf(scoreWords({ categories, wordWeights }, kept), label);
    const bucketStep = step * bucketValue(kept);
    for (const bucket of kept) nudgeRow(wordWeights, bucket, errors, bucketStep);
  });
  return { wordWeights };
}

function fitNetwork(categories, examples, random) {
  const { width, dropout } = NETWORK;
  const randomLayer = (inputs, outputs) =>
    new Float32Array((inputs + 1) * outputs).map(() => (random.next() - 0.5) / Math.sqrt(inputs));
  const network = {
    hiddenWeights: randomLayer(examples[0].measures.length, width),
    outputWeights: randomLayer(width, categories.length)
  };
  const blameOf = (unit, errors) =>
    errors.reduce(
      (sum, error, i) => sum + error * network.outputWeights[unit * errors.length + i],
      0
    );

  descend(examples, NETWORK, random, ({ measures, label }, step) => {
    const kept = measures.map(
      (value) => value && (random.chance(dropout) ? 0 : value / (1 - dropout))
    );
    const { hidden, scores } = runNetwork(network, kept);
    const errors = errorsOf(scores, label);
    const blame = hidden.map((value, unit) => value && blameOf(unit, errors));
    nudgeLayer(network.outputWeights, hidden, errors, step);
    nudgeLayer(network.hiddenWeights, kept, blame, step);
  });
  return network;
}

/** The weights that best tell the `label` of each example from its `buckets` and `measures`. */
export default function fitModel(categories, examples, random) {
  return { ...fitWords(categories, examples, random), ...fitNetwork(categories, examples, random) };
}
