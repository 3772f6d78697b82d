const {
  DATA_REQUEST,
  DATA_SET,
  computeChecksum,
  decodeDigits,
  encodings,
} = require('./codec');
const {MIXER_SECTIONS, MixerControlType} = require('./constants');
const {isInRange} = require('./memory');

const MAX_REPLY_SIZE = 256;
const MAX_REQUEST_SIZE = 128 * 128;
const MAX_AUTO_GAIN_LEVEL = 60;
const MIN_REGION_SECONDS = 1;
const MAX_TIME_SECONDS = 24 * 60 * 60;
const REGIONS = [
  ['auto_punch_in', 'auto_punch_out'],
  ['loop_from', 'loop_to'],
];

/** Returns `{writes}` of `{parameter, value}`, or `{refusal}` with an outcome. */
function decodeWrites(memory, address, data) {
  const writes = [];
  for (let offset = 0; offset < data.length;) {
    const parameter = memory.findParameterAt(address + offset);
    if (!parameter) {
      return {refusal: 'reservedByte'};
    }
    const end = offset + parameter.size;
    if (parameter.address !== address + offset || end > data.length) {
      return {refusal: 'misaligned'};
    }
    const value = encodings[parameter.encoding].decode(data.slice(offset, end));
    writes.push({parameter, value});
    offset = end;
  }
  return {writes};
}

/** Reports whether a value breaks a limit that depends on other parameters. */
function exceedsDependentLimit(memory, parameter, value, getValue) {
  const {section, name, encoding} = parameter;
  if (name === 'dynamics_cmp_level') {
    return value > MAX_AUTO_GAIN_LEVEL && getValue('dynamics_cmp_auto_gain');
  }
  if (encoding !== 'nibble32' || section === 'marker') {
    return false;
  }
  const [start, end] =
    REGIONS.find(names => names.includes(name))?.map(getValue) ?? [];
  const isRegionTooShort =
    start + end > 0 && end - start < memory.convertToBlocks(MIN_REGION_SECONDS);
  return isRegionTooShort || memory.convertToSeconds(value) >= MAX_TIME_SECONDS;
}

/** Returns the outcome that refuses one write of the message `writes`, if any. */
function checkWrite(device, {parameter, value}, writes) {
  const {memory, model, effects} = device;
  const {section, number, name} = parameter;
  const getValue = otherName => {
    const other = memory.getParameter(section, number, otherName);
    const write = writes.find(candidate => candidate.parameter === other);
    return write ? write.value : memory.readParameter(other);
  };
  if (parameter.isReadOnly) {
    return 'readOnly';
  }
  if (
    !isInRange(parameter, value) ||
    exceedsDependentLimit(memory, parameter, value, getValue)
  ) {
    return 'outOfRange';
  }
  if (name === 'phantom_switch') {
    return 'hazard';
  }
  if (section === 'effect') {
    const isUndocumented =
      number > model.writableEffectCount ||
      getValue('algorithm') > model.maxWritableAlgorithm;
    return isUndocumented
      ? 'hazard'
      : effects.checkWrite(parameter, value, getValue);
  }
  const controlType = memory.getSetting('midi', 'mixer_control_type');
  return MIXER_SECTIONS.includes(section) &&
    controlType !== MixerControlType.EXCLUSIVE
    ? 'ignored'
    : undefined;
}

function receiveDataSet(device, entry, address, data) {
  const {refusal, writes} = decodeWrites(device.memory, address, data);
  if (refusal) {
    return refusal;
  }
  for (const write of writes) {
    const writeRefusal = checkWrite(device, write, writes);
    if (writeRefusal) {
      return writeRefusal;
    }
  }
  // The console obeys "delete all", but no sender should ever ask for it.
  const isHazard = writes.some(
    ({parameter, value}) =>
      parameter.name === 'marker_command' && device.markers.isClearAll(value),
  );
  writes.forEach(({parameter, value}) =>
    device.applyWrite(parameter, value, entry),
  );
  device.scheduleEcho(address, data);
  return isHazard ? 'hazard' : 'accepted';
}

function receiveDataRequest(device, address, size) {
  const {memory, model, effects} = device;
  if (size < 1 || size > MAX_REQUEST_SIZE) {
    return 'outOfRange';
  }
  const first = memory.findParameterAt(address);
  const last = memory.findParameterAt(address + size - 1);
  if (
    (first && first.address !== address) ||
    (last && last.address + last.size !== address + size)
  ) {
    return 'misaligned';
  }
  if (
    !first ||
    size < model.minRequestSize ||
    (first.section === 'effect' && !effects.isAnswering(first.number))
  ) {
    return 'ignored';
  }
  for (let offset = 0; offset < size; offset += MAX_REPLY_SIZE) {
    const replySize = Math.min(MAX_REPLY_SIZE, size - offset);
    const data = memory.readBytes(address + offset, replySize);
    device.transmitDataSet(address + offset, data);
  }
  return 'accepted';
}

/** Handles a received RQ1 or DT1 and returns its outcome. */
function receiveRolandMessage(device, entry) {
  const {addressSize} = device.model;
  const [, , , modelPrefix, modelId, command, ...rest] = entry.bytes;
  if (modelPrefix !== 0 || !device.acceptsModelId(modelId)) {
    return 'ignored';
  }
  const body = rest.slice(0, -2);
  const address = decodeDigits(body.slice(0, addressSize));
  const data = body.slice(addressSize);
  if (data.length === 0) {
    return 'malformed';
  }
  if (computeChecksum(body) !== rest[rest.length - 2]) {
    return 'badChecksum';
  }
  if (command === DATA_SET) {
    return receiveDataSet(device, entry, address, data);
  }
  return command === DATA_REQUEST && data.length === addressSize
    ? receiveDataRequest(device, address, decodeDigits(data))
    : 'malformed';
}

module.exports = {receiveRolandMessage};
