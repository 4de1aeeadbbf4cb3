import { runNetwork } from "../../server/sorter/classifier.js";
import { descend, errorsOf, nudgeRow } from "./descent.js";

const NETWORK = { width: 48, passes: 3, rate: 0.01, dropout: 0.25 };

function nudgeLayer(matrix, inputs, errors, step) {
  for (let row = 0; row < inputs.length; row++) {
    if (inputs[row] !== 0) nudgeRow(matrix, row, errors, inputs[row] * step);
  }
  nudgeRow(matrix, inputs.length, errors, step);
}

const withDropout = ({ measures }, random) =>
  measures.map((value) =>
    !value || random.chance(NETWORK.dropout) ? 0 : value / (1 - NETWORK.dropout)
  );

export default function fitNetwork(categories, examples, random) {
  const { width } = NETWORK;
  const randomLayer = (inputs, outputs) =>
    new Float32Array((inputs + 1) * outputs).map(() => (random.next() - 0.5) / Math.sqrt(inputs));
  const hiddenWeights = randomLayer(examples[0].measures.length, width);
  const outputWeights = randomLayer(width, categories.length);
  const network = { hiddenWeights, outputWeights };
  const blameOf = (unit, errors) =>
    errors.reduce((sum, error, i) => sum + error * outputWeights[unit * errors.length + i], 0);

  descend(examples, NETWORK, random, (example, step) => {
    const measures = withDropout(example, random);
    const { hidden, scores } = runNetwork(network, measures);
    const errors = errorsOf(scores, example.label);
    const blame = hidden.map((value, unit) => value && blameOf(unit, errors));
    nudgeLayer(outputWeights, hidden, errors, step);
    nudgeLayer(hiddenWeights, measures, blame, step);
  });
  return network;
}
