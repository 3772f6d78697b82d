const {BROADCAST_DEVICE_ID, SYSEX_END, SYSEX_START} = require('./codec');
const {MmcMode} = require('./constants');
const {decodeTimeCode, encodeTimeCode} = require('./timeCode');

const UNIVERSAL_REAL_TIME = 0x7f;
const MMC_COMMAND = 0x06;
const MMC_SOURCE_MIDI = 0;
const CURRENT_TIME_FIELD = 0x01;
const FIRST_LOCATOR_FIELD = 0x08;
const LAST_LOCATOR_FIELD = 0x0f;
const LOCATE_TO_FIELD = 0x00;
const LOCATE_TO_TIME = 0x01;

/** MMC command bytes. */
const Command = {
  STOP: 0x01,
  PLAY: 0x02,
  DEFERRED_PLAY: 0x03,
  FAST_FORWARD: 0x04,
  REWIND: 0x05,
  RECORD_STROBE: 0x06,
  RECORD_EXIT: 0x07,
  RESET: 0x0d,
  LOCATE: 0x44,
  MOVE: 0x4c,
};

function findLocator({memory}, field) {
  const number = field - FIRST_LOCATOR_FIELD + 1;
  return field <= LAST_LOCATOR_FIELD
    ? memory.findParameter('locator', number, 'locator_time')
    : undefined;
}

function getLocateOffset({options, transport}) {
  return options.locateIncludesSyncOffset ? transport.getSyncOffset() : 0;
}

function locate(device, [count, target, ...data]) {
  const {memory, transport} = device;
  if (count !== data.length + 1) {
    return 'malformed';
  }
  if (transport.state === 'recording') {
    return 'ignored';
  }
  if (target === LOCATE_TO_TIME && data.length === 5) {
    const format = transport.getFormat();
    const [hourByte, minute, second, frame] = data;
    if (
      (hourByte & 0x1f) > 23 ||
      minute > 59 ||
      second > 59 ||
      frame >= format.labelRate
    ) {
      return 'outOfRange';
    }
    transport.locate(decodeTimeCode(data, format) - getLocateOffset(device));
    return 'accepted';
  }
  const locator = target === LOCATE_TO_FIELD && findLocator(device, data[0]);
  if (!locator) {
    return 'outOfRange';
  }
  transport.locate(memory.convertToSeconds(memory.readParameter(locator)));
  return 'accepted';
}

function moveField(device, [, destinationField, sourceField]) {
  const {memory, transport} = device;
  const destination = findLocator(device, destinationField);
  const source = findLocator(device, sourceField);
  if (!destination || (!source && sourceField !== CURRENT_TIME_FIELD)) {
    return 'outOfRange';
  }
  const time = source
    ? memory.readParameter(source)
    : memory.convertToBlocks(transport.seconds);
  memory.writeParameter(destination, time);
  return 'accepted';
}

function wind({transport}, state) {
  if (transport.state === 'recording') {
    return 'ignored';
  }
  transport.setState(state);
  return 'accepted';
}

/** Each handler returns an outcome, or nothing for 'accepted'. */
const commandHandlers = {
  [Command.STOP]: ({transport}) => transport.setState('stopped'),
  [Command.PLAY]: ({transport}) => transport.play(),
  [Command.DEFERRED_PLAY]: ({transport}) => transport.play(),
  [Command.FAST_FORWARD]: device => wind(device, 'ffwd'),
  [Command.REWIND]: device => wind(device, 'rewind'),
  [Command.RECORD_STROBE]: ({transport}) => transport.setState('recording'),
  [Command.RECORD_EXIT]: ({transport}) => transport.exitRecord(),
  [Command.RESET]: () => 'accepted',
  [Command.LOCATE]: locate,
  [Command.MOVE]: moveField,
};

/** Executes an MMC command, whatever the MMC settings, and returns its outcome. */
function executeCommand(device, [command, ...data]) {
  const handleCommand = commandHandlers[command];
  return handleCommand
    ? (handleCommand(device, data) ?? 'accepted')
    : 'ignored';
}

/** Handles a received MMC message and returns its outcome. */
function receiveMachineControl(device, {bytes}) {
  const {memory} = device;
  const isFollowing =
    memory.getSetting('midi', 'mmc_mode') === MmcMode.SLAVE &&
    memory.getSetting('midi', 'mmc_source') === MMC_SOURCE_MIDI;
  return isFollowing ? executeCommand(device, bytes.slice(4, -1)) : 'ignored';
}

/** Transmits an MMC command, unless MMC MODE is Off. */
function transmitCommand(device, command) {
  if (device.memory.getSetting('midi', 'mmc_mode') !== MmcMode.OFF) {
    const header = [UNIVERSAL_REAL_TIME, BROADCAST_DEVICE_ID, MMC_COMMAND];
    const bytes = [SYSEX_START, ...header, ...command, SYSEX_END];
    device.transmit(bytes, 'transport');
  }
}

/** Returns the MMC command that locates to `seconds` from the song's start. */
function encodeLocate(device, seconds) {
  const format = device.transport.getFormat();
  const time = seconds + getLocateOffset(device);
  const fields = encodeTimeCode(Math.round(time * format.frameRate), format);
  return [Command.LOCATE, 6, LOCATE_TO_TIME, ...fields, 0];
}

module.exports = {
  Command,
  MMC_COMMAND,
  UNIVERSAL_REAL_TIME,
  encodeLocate,
  executeCommand,
  receiveMachineControl,
  transmitCommand,
};
