const algorithms = require('./data/effectAlgorithms.json');
const presets = require('./data/effectPresets.json');

const HIGH_SAMPLE_RATE = 64000;
const PATCHES_PER_BANK = 100;
const FIRST_USER_PATCH = 300;
const USER_PATCH_COUNT = 200;
const USER_PATCH_ALGORITHM = 20;
const MIN_VARIED_RANGE = 30;

/** The algorithms of a new song: Reverb on odd processors, Delay on even ones. */
const INITIAL_ALGORITHMS = [0, 1];

/**
 * The contents of the presets are not published. Each parameter has a plausible
 * value in the data file, which is varied here so that presets differ.
 */
function getPresetValue([, min, max, baseValue], variation) {
  const isVaried = max - min > MIN_VARIED_RANGE && baseValue !== 0;
  return isVaried ? Math.max(baseValue - (variation % 7), min) : baseValue;
}

/** The effect processors. A parameter's name is its index; a null row is reserved. */
class Effects {
  constructor(device) {
    this.device = device;
    this.memory = device.memory;
    this.count = Math.min(
      device.options.effectCount,
      device.model.maxEffectCount,
    );
  }

  reset() {
    for (let number = 1; number <= this.device.model.maxEffectCount; number++) {
      this.loadAlgorithm(number, INITIAL_ALGORITHMS[(number - 1) % 2]);
    }
  }

  getAlgorithm(number) {
    return algorithms[this.memory.getValue('effect', number, 'algorithm')];
  }

  /** Reports whether processor `number` answers a request. */
  isAnswering(number) {
    return number <= this.count || this.device.options.absentEffectsAnswer;
  }

  /** Reports whether the processor is installed and not taken over by its neighbor. */
  isAvailable(number) {
    const isDisabled =
      number % 2 === 0 && this.getAlgorithm(number - 1).disablesNext;
    return number <= this.count && !isDisabled;
  }

  /** Returns the outcome that refuses the algorithm on the processor, if any. */
  checkAlgorithm(number, algorithmIndex) {
    const {isOddOnly, isLowRateOnly} = algorithms[algorithmIndex];
    if (isOddOnly && number % 2 === 0) {
      return 'hazard';
    }
    const isHighRate = this.memory.getSampleRate() >= HIGH_SAMPLE_RATE;
    return isLowRateOnly && isHighRate ? 'outOfRange' : undefined;
  }

  /**
   * Returns the outcome that refuses a write, if any. `getValue(name)` returns
   * the processor's value as it would be after the whole message.
   */
  checkWrite({number, name}, value, getValue) {
    if (!this.isAvailable(number)) {
      return 'ignored';
    }
    if (name === 'algorithm') {
      return this.checkAlgorithm(number, value);
    }
    if (name === 'name') {
      return undefined;
    }
    const {parameters, delayLimit} = algorithms[getValue('algorithm')];
    if (!parameters[name]) {
      return 'reservedByte';
    }
    const [, min, max] = parameters[name];
    const isDelayTooLong =
      delayLimit &&
      getValue(delayLimit.timeIndex) +
        Math.abs(getValue(delayLimit.shiftIndex)) >
        delayLimit.maximum;
    return value < min || value > max || isDelayTooLong
      ? 'outOfRange'
      : undefined;
  }

  /** Applies the consequences of a stored write. */
  handleWrite({number, name}, value) {
    if (name === 'algorithm') {
      this.loadAlgorithm(number, value);
    } else {
      this.copyLinkedChannel(number);
    }
  }

  /** Loads the patch at `bank` and `program`, and returns the outcome. */
  selectPatch(number, bank, program) {
    const patchNumber = bank * PATCHES_PER_BANK + program;
    const patch = program < PATCHES_PER_BANK && this.findPatch(patchNumber);
    if (!patch) {
      return 'outOfRange';
    }
    if (!this.isAvailable(number)) {
      return 'ignored';
    }
    const refusal = this.checkAlgorithm(number, patch[1]);
    if (refusal) {
      return refusal;
    }
    this.loadPatch(number, patch, patchNumber);
    return 'accepted';
  }

  findPatch(patchNumber) {
    const {presetCount, presetOffset} = this.device.model;
    if (patchNumber < presetCount) {
      return presets[(patchNumber + presetOffset) % presets.length];
    }
    const userNumber = patchNumber - FIRST_USER_PATCH;
    return userNumber >= 0 && userNumber < USER_PATCH_COUNT
      ? [`User ${`${userNumber}`.padStart(3, '0')}`, USER_PATCH_ALGORITHM]
      : undefined;
  }

  loadAlgorithm(number, algorithmIndex) {
    const {basePreset} = algorithms[algorithmIndex];
    this.loadPatch(number, presets[basePreset], basePreset);
  }

  loadPatch(number, [name, algorithmIndex], patchNumber) {
    const {memory} = this;
    const {parameters, basePreset} = algorithms[algorithmIndex];
    const variation = Math.abs(patchNumber - basePreset);
    memory.setValue('effect', number, 'algorithm', algorithmIndex);
    memory.setValue('effect', number, 'name', name);
    memory.setValue('effect', number, 'patch_number', patchNumber);
    for (
      let index = 0;
      memory.findParameter('effect', number, index);
      index++
    ) {
      const row = parameters[index];
      const value = row ? getPresetValue(row, variation) : 0;
      memory.setValue('effect', number, index, value);
    }
  }

  /** While an algorithm's Link switch is on, channel B follows channel A. */
  copyLinkedChannel(number) {
    const {memory} = this;
    const {parameters, linkIndex} = this.getAlgorithm(number);
    if (
      linkIndex === undefined ||
      !memory.getValue('effect', number, linkIndex)
    ) {
      return;
    }
    const names = parameters.map(([name]) => name);
    names.forEach((name, index) => {
      const sourceIndex = names.indexOf(name.replace('Bch', 'Ach'));
      if (sourceIndex >= 0 && name.includes('Bch')) {
        const value = memory.getValue('effect', number, sourceIndex);
        memory.setValue('effect', number, index, value);
      }
    });
  }
}

module.exports = {Effects};
