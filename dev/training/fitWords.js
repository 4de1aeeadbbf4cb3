import { bucketValue, scoreWords, WORD_WEIGHT_STEP } from "../../server/sorter/classifier.js";
import { BUCKETS } from "../../server/sorter/hashWords.js";
import { descend, errorsOf, nudgeRow } from "./descent.js";

const BAYES = { smoothing: 0.8, sharing: 0.25, scale: 0.9 };
const REGRESSION = { passes: 2, rate: 0.04, dropout: 0.5, fewestMeetings: 20 };

const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;
const toByte = (weight) => Math.max(-127, Math.min(127, Math.round(weight)));

/** How much more often each bucket is met in each category than in the others. */
function fitNaiveBayes(categories, examples) {
  const width = categories.length;
  const meetings = new Float32Array(BUCKETS * width);
  const totals = new Float64Array(width);
  for (const { buckets, label } of examples) {
    const value = bucketValue(buckets);
    for (const bucket of buckets) meetings[bucket * width + label] += value;
    totals[label] += value * buckets.length;
  }
  const wordWeights = new Float32Array(meetings.length);
  const balance = totals.map((total) => mean(totals) / total);
  for (let at = 0; at < wordWeights.length; at += width) {
    const counts = meetings.subarray(at, at + width).map((count, i) => count * balance[i]);
    const smoothing = BAYES.smoothing + BAYES.sharing * mean(counts);
    const logs = counts.map((count) => BAYES.scale * Math.log(count + smoothing));
    const middle = mean(logs);
    logs.forEach((log, i) => (wordWeights[at + i] = (log - middle) / WORD_WEIGHT_STEP));
  }
  return wordWeights;
}

/** Common words tell a source's style and not its subject, so they are learnt slowly. */
function measureRarity(examples) {
  const meetings = new Float32Array(BUCKETS).fill(REGRESSION.fewestMeetings);
  for (const { buckets } of examples) for (const bucket of buckets) meetings[bucket]++;
  return meetings.map((count) => Math.log(examples.length / count) ** 2);
}

/** Logistic regression, on a different part of a text's words each time. */
function fitRegression(categories, examples, random) {
  const wordWeights = new Float32Array(BUCKETS * categories.length);
  const rarity = measureRarity(examples);
  descend(examples, REGRESSION, random, (example, step) => {
    const buckets = example.buckets.filter(() => !random.chance(REGRESSION.dropout));
    const errors = errorsOf(scoreWords({ categories, wordWeights }, buckets), example.label);
    const stride = (step * bucketValue(buckets)) / WORD_WEIGHT_STEP;
    for (const bucket of buckets) nudgeRow(wordWeights, bucket, errors, stride * rarity[bucket]);
  });
  return wordWeights;
}

/** The mean of two fits: naive Bayes says "other" too seldom, and regression too often. */
export default function fitWords(categories, examples, random) {
  const bayes = fitNaiveBayes(categories, examples);
  const regression = fitRegression(categories, examples, random);
  return {
    wordWeights: Int8Array.from(bayes, (weight, at) => toByte((weight + regression[at]) / 2))
  };
}
