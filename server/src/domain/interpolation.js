import { bisectLeft } from 'd3-array';

/** Linear between the knots, whose `inputs` ascend, and constant beyond them. */
export function interpolateKnots({ inputs, outputs }, input) {
  const index = bisectLeft(inputs, input);
  if (index === 0 || index === inputs.length) {
    return outputs[index] ?? outputs[index - 1];
  }
  const ratio = (input - inputs[index - 1]) / (inputs[index] - inputs[index - 1]);
  return outputs[index - 1] + ratio * (outputs[index] - outputs[index - 1]);
}
