const {decodeDigits, encodings, parseHex} = require('./codec');
const {SAMPLE_RATES, UNASSIGNED} = require('./constants');

const SAMPLES_PER_BLOCK = 16;

const parameterMaps = new WeakMap();

function getKey(section, number, name) {
  return `${section}.${number}.${name}`;
}

/** A parameter with no address gets a negative one, which no message reaches. */
function buildParameterMap(model) {
  const byKey = new Map();
  let internalAddress = 0;
  for (const {section, count, stride, parameters} of model.blocks) {
    for (const [name, base, encoding, min, max, access] of parameters) {
      const {size} = encodings[encoding];
      const baseAddress = base && decodeDigits(parseHex(base));
      for (let number = 1; number <= count; number++) {
        internalAddress -= size;
        byKey.set(getKey(section, number, name), {
          section,
          number,
          name,
          address: base ? baseAddress + (number - 1) * stride : internalAddress,
          size,
          encoding,
          min,
          max,
          isReadOnly: access === 'readOnly',
        });
      }
    }
  }
  const byAddress = new Map();
  for (const parameter of byKey.values()) {
    for (let offset = 0; offset < parameter.size; offset++) {
      byAddress.set(parameter.address + offset, parameter);
    }
  }
  return {byKey, byAddress};
}

/** Reports whether the chart allows `value` for `parameter`. */
function isInRange({encoding, min, max}, value) {
  if (typeof value === 'string') {
    return Array.from(value).every(char => char >= ' ');
  }
  return (
    (encoding === 'u7OrOff' && value === UNASSIGNED) ||
    ((encoding === 'level' || value >= (min ?? -Infinity)) &&
      value <= (max ?? Infinity))
  );
}

/** The console's byte-addressed memory, with access by the chart's names. */
class Memory {
  constructor(model) {
    if (!parameterMaps.has(model)) {
      parameterMaps.set(model, buildParameterMap(model));
    }
    this.map = parameterMaps.get(model);
    this.parameters = [...this.map.byKey.values()];
    this.bytes = new Map();
  }

  /** Returns the parameter, or undefined if this model lacks it. */
  findParameter(section, number, name) {
    return this.map.byKey.get(getKey(section, number, name));
  }

  /** Returns the parameter, and throws if this model lacks it. */
  getParameter(section, number, name) {
    const parameter = this.findParameter(section, number, name);
    if (!parameter) {
      throw new Error(`Unknown parameter ${getKey(section, number, name)}`);
    }
    return parameter;
  }

  /** Returns the parameter that holds the byte, or undefined if it is reserved. */
  findParameterAt(address) {
    return this.map.byAddress.get(address);
  }

  /** Returns `size` bytes; reserved bytes read as zero. */
  readBytes(address, size) {
    return Array.from(
      {length: size},
      (_, offset) => this.bytes.get(address + offset) ?? 0,
    );
  }

  writeBytes(address, bytes) {
    bytes.forEach((byte, offset) => this.bytes.set(address + offset, byte));
  }

  readParameter({address, size, encoding}) {
    return encodings[encoding].decode(this.readBytes(address, size));
  }

  writeParameter({address, encoding}, value) {
    this.writeBytes(address, encodings[encoding].encode(value));
  }

  getValue(section, number, name) {
    return this.readParameter(this.getParameter(section, number, name));
  }

  setValue(section, number, name, value) {
    this.writeParameter(this.getParameter(section, number, name), value);
  }

  /** Returns a parameter of a section that has one instance. */
  getSetting(section, name) {
    return this.getValue(section, 1, name);
  }

  getSampleRate() {
    return SAMPLE_RATES[this.getSetting('project', 'sample_rate')];
  }

  /** Converts a count of 16-sample blocks at the song's sample rate. */
  convertToSeconds(blockCount) {
    return (blockCount * SAMPLES_PER_BLOCK) / this.getSampleRate();
  }

  /** Converts to the nearest 16-sample block at the song's sample rate. */
  convertToBlocks(seconds) {
    return Math.round((seconds * this.getSampleRate()) / SAMPLES_PER_BLOCK);
  }

  /** Returns `{'track.3.fader_level': rawValue}` for every parameter of `sections`. */
  takeSnapshot(sections) {
    return Object.fromEntries(
      [...this.map.byKey]
        .filter(([, {section}]) => sections.includes(section))
        .map(([key, parameter]) => [key, this.readParameter(parameter)]),
    );
  }

  /** Returns `{key: {before, after}}` for each value that differs from `snapshot`. */
  diffSnapshot(snapshot) {
    const differences = {};
    for (const [key, before] of Object.entries(snapshot)) {
      const after = this.readParameter(this.map.byKey.get(key));
      if (after !== before) {
        differences[key] = {before, after};
      }
    }
    return differences;
  }
}

module.exports = {Memory, isInRange};
