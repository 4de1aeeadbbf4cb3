const SURE_ENOUGH = 0.35;
// Fewer than this is a number or a short word, which says nothing.
const FEWEST_BUCKETS = 4;

/** Word weights take a byte each, and count in these steps. */
export const WORD_WEIGHT_STEP = 1 / 32;

/** Adds row `row` of a matrix whose rows are as long as `sums`, times `factor`. */
function addRow(sums, matrix, row, factor) {
  const width = sums.length;
  for (let i = 0, at = row * width; i < width; i++, at++) sums[i] += matrix[at] * factor;
}

/** A dense layer. The matrix has a row for each input, then a row of biases. */
function applyLayer(matrix, inputs) {
  const sums = new Float64Array(matrix.length / (inputs.length + 1));
  addRow(sums, matrix, inputs.length, 1);
  for (let row = 0; row < inputs.length; row++) {
    if (inputs[row] !== 0) addRow(sums, matrix, row, inputs[row]);
  }
  return sums;
}

export const bucketValue = (buckets) => 1 / Math.sqrt(buckets.length + 10);

export function scoreWords({ categories, wordWeights }, buckets) {
  const scores = new Float64Array(categories.length);
  const value = bucketValue(buckets) * WORD_WEIGHT_STEP;
  for (let i = 0; i < buckets.length; i++) addRow(scores, wordWeights, buckets[i], value);
  return scores;
}

export function runNetwork({ hiddenWeights, outputWeights }, measures) {
  const hidden = applyLayer(hiddenWeights, measures).map((sum) => Math.max(0, sum));
  return { hidden, scores: applyLayer(outputWeights, hidden) };
}

export function softmax(scores) {
  const top = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - top));
  const total = odds.reduce((sum, value) => sum + value);
  return odds.map((value) => value / total);
}

export function classify(model, { buckets, measures }) {
  if (buckets.length < FEWEST_BUCKETS) return "other";
  const byWords = scoreWords(model, buckets);
  const byNetwork = runNetwork(model, measures).scores;
  // The two judges are trained apart and err apart, so their scores are averaged.
  const chances = softmax(byWords.map((score, i) => (score + byNetwork[i]) / 2));
  const best = Math.max(...chances);
  return best >= SURE_ENOUGH ? model.categories[chances.indexOf(best)] : "other";
}
