// Second-order analog prototypes, H(s) = (b2 s² + b1 s + b0) / (a2 s² + a1 s + a0),
// with s normalized to the filter's frequency. The console's own coefficients are not published.

const SHELF_Q = Math.SQRT1_2;
const MIN_POWER_RATIO = 1e-12;

/** Each returns `[b2, b1, b0, a2, a1, a0]`; `amplitude` is the square root of the linear gain. */
const PROTOTYPES = {
  peak: (amplitude, q) => [1, amplitude / q, 1, 1, 1 / (amplitude * q), 1],
  lowShelf(amplitude) {
    const damping = Math.sqrt(amplitude) / SHELF_Q;
    return [1, damping, amplitude, 1, damping / amplitude, 1 / amplitude];
  },
  highShelf(amplitude) {
    const damping = Math.sqrt(amplitude) / SHELF_Q;
    return [amplitude, damping, 1, 1 / amplitude, damping / amplitude, 1];
  },
  lpf: (_, q) => [0, 0, 1, 1, 1 / q, 1],
  hpf: (_, q) => [1, 0, 0, 1, 1 / q, 1],
  bpf: (_, q) => [0, 1 / q, 0, 1, 1 / q, 1],
  bef: (_, q) => [1, 0, 1, 1, 1 / q, 1],
};

/** Returns the function from a frequency in Hz to the filter's gain there in dB. */
export default function createResponse({type, freqHz, gainDb = 0, q}) {
  const [b2, b1, b0, a2, a1, a0] = PROTOTYPES[type](10 ** (gainDb / 40), q);
  return frequencyHz => {
    const omega = frequencyHz / freqHz;
    const numerator = (b0 - b2 * omega ** 2) ** 2 + (b1 * omega) ** 2;
    const denominator = (a0 - a2 * omega ** 2) ** 2 + (a1 * omega) ** 2;
    return 10 * Math.log10(Math.max(numerator / denominator, MIN_POWER_RATIO));
  };
}
