const {ROLAND_ID, SYSEX_START} = require('./codec');

const ROLAND_HEADER_SIZE = 6;
const LEHMER_MODULUS = 2147483647;
const LEHMER_MULTIPLIER = 48271;

/** Loses and corrupts messages, at seeded random or by predicate. */
class Faults {
  constructor({seed, lossRate, corruptionRate}) {
    this.state = (Math.abs(seed) % (LEHMER_MODULUS - 1)) + 1;
    this.lossRate = lossRate;
    this.corruptionRate = corruptionRate;
    this.dropPredicates = [];
  }

  getRandom() {
    this.state = (this.state * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    return this.state / LEHMER_MODULUS;
  }

  /** Reports whether `message` is lost. A predicate that matches is consumed. */
  isLost(message) {
    const index = this.dropPredicates.findIndex(matches => matches(message));
    if (index >= 0) {
      this.dropPredicates.splice(index, 1);
      return true;
    }
    return this.lossRate > 0 && this.getRandom() < this.lossRate;
  }

  /** Only messages with a checksum are corrupted, so the damage is detectable. */
  isCorrupted({bytes}) {
    return (
      bytes[0] === SYSEX_START &&
      bytes[1] === ROLAND_ID &&
      this.corruptionRate > 0 &&
      this.getRandom() < this.corruptionRate
    );
  }

  /** Returns `bytes` with one byte changed, or cut short before its F7. */
  corrupt(bytes) {
    const bodySize = bytes.length - ROLAND_HEADER_SIZE - 1;
    const index = ROLAND_HEADER_SIZE + Math.floor(this.getRandom() * bodySize);
    return this.getRandom() < 0.5
      ? bytes.slice(0, index)
      : bytes.map((byte, other) => (other === index ? byte ^ 0x15 : byte));
  }
}

module.exports = {Faults};
