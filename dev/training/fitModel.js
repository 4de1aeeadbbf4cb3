import {
  bucketValue,
  runNetwork,
  softmax,
  WORD_WEIGHT_STEP
} from "../../server/sorter/classifier.js";
import { BUCKETS } from "../../server/sorter/hashWords.js";

const WORDS = { smoothing: 0.8, sharing: 0.25, scale: 0.9 };
const NETWORK = { width: 48, passes: 3, rate: 0.01, dropout: 0.25 };
// Labels are those of whole sources, so some are wrong, and no example is trusted fully.
const LABEL_DOUBT = 0.04;

const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;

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

/** Naive Bayes: how much more often each bucket is met in each category than in the others. */
function fitWords(categories, examples) {
  const width = categories.length;
  const meetings = new Float32Array(BUCKETS * width);
  const totals = new Float64Array(width);
  for (const { buckets, label } of examples) {
    const value = bucketValue(buckets);
    for (const bucket of buckets) meetings[bucket * width + label] += value;
    totals[label] += value * buckets.length;
  }
  const wordWeights = new Int8Array(meetings.length);
  const balance = totals.map((total) => mean(totals) / total);
  for (let at = 0; at < wordWeights.length; at += width) {
    const counts = meetings.subarray(at, at + width).map((count, i) => count * balance[i]);
    const smoothing = WORDS.smoothing + WORDS.sharing * mean(counts);
    const logs = counts.map((count) => WORDS.scale * Math.log(count + smoothing));
    const middle = mean(logs);
    logs.forEach((log, i) => (wordWeights[at + i] = Math.round((log - middle) / WORD_WEIGHT_STEP)));
  }
  return { wordWeights };
}

const withDropout = ({ measures }, random) =>
  measures.map((value) =>
    !value || random.chance(NETWORK.dropout) ? 0 : value / (1 - NETWORK.dropout)
  );

/** Stochastic gradient descent, with a step that shrinks to nothing. */
function fitNetwork(categories, examples, random) {
  const { width, passes, rate } = NETWORK;
  const randomLayer = (inputs, outputs) =>
    new Float32Array((inputs + 1) * outputs).map(() => (random.next() - 0.5) / Math.sqrt(inputs));
  const hiddenWeights = randomLayer(withDropout(examples[0], random).length, width);
  const outputWeights = randomLayer(width, categories.length);
  const network = { hiddenWeights, outputWeights };
  const blameOf = (unit, errors) =>
    errors.reduce((sum, error, i) => sum + error * outputWeights[unit * errors.length + i], 0);

  const lessons = Array.from({ length: passes }, () => random.shuffled(examples)).flat();
  lessons.forEach((example, done) => {
    const step = rate * (1 - done / lessons.length);
    const measures = withDropout(example, random);
    const { hidden, scores } = runNetwork(network, measures);
    const errors = errorsOf(scores, example.label);
    const blame = hidden.map((value, unit) => value && blameOf(unit, errors));
    nudgeLayer(outputWeights, hidden, errors, step);
    nudgeLayer(hiddenWeights, measures, blame, step);
  });
  return network;
}

/** The weights that tell the `label` of each described text. */
export default function fitModel(categories, examples, random) {
  return { ...fitWords(categories, examples), ...fitNetwork(categories, examples, random) };
}
