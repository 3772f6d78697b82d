const {ChannelMessages} = require('./channelMessages');
const {
  BROADCAST_DEVICE_ID,
  DATA_SET,
  ROLAND_ID,
  SYSEX_END,
  SYSEX_START,
  encodeDigits,
  encodeRolandMessage,
} = require('./codec');
const {Effects} = require('./effects');
const {writeInitialValues} = require('./initialValues');
const {
  MMC_COMMAND,
  UNIVERSAL_REAL_TIME,
  receiveMachineControl,
} = require('./machineControl');
const {Markers} = require('./markers');
const {Memory} = require('./memory');
const {Meters} = require('./meters');
const {receiveRolandMessage} = require('./rolandMessages');
const {Scenes} = require('./scenes');
const {Transport} = require('./transport');

const UNIVERSAL_NON_REAL_TIME = 0x7e;
const GENERAL_INFORMATION = 0x06;
const IDENTITY_REQUEST = 0x01;
const IDENTITY_REPLY = 0x02;

/** Returns the kind of a complete MIDI message, as the log names it. */
function getMessageKind(bytes) {
  const [status, manufacturer, , subId, secondSubId, command] = bytes;
  if (status !== SYSEX_START) {
    const kinds = {0xb0: 'controlChange', 0xc0: 'programChange'};
    return kinds[status & 0xf0] ?? 'other';
  }
  if (manufacturer === ROLAND_ID) {
    return command === DATA_SET ? 'dataSet' : 'dataRequest';
  }
  if (manufacturer === UNIVERSAL_REAL_TIME && subId === MMC_COMMAND) {
    return 'machineControl';
  }
  return manufacturer === UNIVERSAL_NON_REAL_TIME &&
    subId === GENERAL_INFORMATION &&
    secondSubId === IDENTITY_REQUEST
    ? 'identityRequest'
    : 'other';
}

const messageHandlers = {
  dataSet: receiveRolandMessage,
  dataRequest: receiveRolandMessage,
  machineControl: receiveMachineControl,
  identityRequest: device => device.replyWithIdentity(),
  controlChange: (device, entry) =>
    device.channelMessages.receiveControlChange(entry),
  programChange: (device, entry) =>
    device.channelMessages.receiveProgramChange(entry),
  other: () => 'ignored',
};

/** The console behind the MIDI jacks. `output(bytes, queueName)` is MIDI OUT. */
class Device {
  constructor(model, options, output) {
    this.model = model;
    this.options = options;
    this.output = output;
    this.isPowered = true;
    this.echoTimers = new Set();
    this.memory = new Memory(model);
    this.effects = new Effects(this);
    this.markers = new Markers(this);
    this.meters = new Meters(this);
    this.scenes = new Scenes(this);
    this.transport = new Transport(this);
    this.channelMessages = new ChannelMessages(this);
    this.loadSong(options);
  }

  /** Replaces the song with a new one that has the song options `song`. */
  loadSong(song) {
    writeInitialValues(this.memory, this.model, song);
    this.transport.setState('stopped');
    this.transport.locate(0);
    this.effects.reset();
    this.markers.list = [];
    this.scenes.stored.clear();
  }

  /** Stops every timer. */
  halt() {
    this.transport.setState('stopped');
    this.echoTimers.forEach(timer => clearTimeout(timer));
    this.echoTimers.clear();
  }

  isThru() {
    return this.memory.getSetting('midi', 'out_thru') === 1;
  }

  getDeviceId() {
    return this.memory.getSetting('midi', 'device_id');
  }

  getModelId() {
    const {modelId, compatibilityId = modelId} = this.model;
    return this.options.usesCompatibilityId ? compatibilityId : modelId;
  }

  acceptsModelId(id) {
    const {modelId, compatibilityId, receivesBothIds} = this.model;
    return receivesBothIds
      ? id === modelId || id === compatibilityId
      : id === this.getModelId();
  }

  /** Handles the log entry of a complete message and returns its outcome. */
  receive(entry) {
    const {bytes, kind} = entry;
    if (!this.isPowered) {
      return 'ignored';
    }
    if (this.isThru()) {
      this.output(bytes);
    }
    const isRefusedSysEx =
      bytes[0] === SYSEX_START &&
      (!this.memory.getSetting('midi', 'sysex_rx_switch') ||
        ![this.getDeviceId(), BROADCAST_DEVICE_ID].includes(bytes[2]));
    return isRefusedSysEx ? 'ignored' : messageHandlers[kind](this, entry);
  }

  /** Stores a value and applies its consequences. A received write is logged in `entry`. */
  applyWrite(parameter, value, entry) {
    const {section, number, name} = parameter;
    entry?.writes.push({section, number, name, value});
    this.memory.writeParameter(parameter, value);
    if (section === 'effect') {
      this.effects.handleWrite(parameter, value);
    } else if (name === 'marker_command') {
      this.markers.execute(value);
    }
  }

  /** Transmits a message of the console's own, if its settings allow that. */
  transmit(bytes, queueName) {
    const isBlockedSysEx =
      bytes[0] === SYSEX_START &&
      !this.memory.getSetting('midi', 'sysex_tx_switch');
    if (this.isPowered && !this.isThru() && !isBlockedSysEx) {
      this.output(bytes, queueName);
    }
  }

  transmitDataSet(address, data) {
    this.transmit(
      encodeRolandMessage({
        deviceId: this.getDeviceId(),
        modelId: this.getModelId(),
        command: DATA_SET,
        body: [...encodeDigits(address, this.model.addressSize), ...data],
      }),
    );
  }

  /** Repeats an accepted DT1 after `echoDelayMs`. Markers have their own replies. */
  scheduleEcho(address, data) {
    const {echoDelayMs} = this.options;
    const {section} = this.memory.findParameterAt(address);
    if (echoDelayMs === null || section === 'marker') {
      return;
    }
    const timer = setTimeout(() => {
      this.echoTimers.delete(timer);
      this.transmitDataSet(address, data);
    }, echoDelayMs);
    this.echoTimers.add(timer);
  }

  replyWithIdentity() {
    const family = this.options.familyCode ?? [this.model.modelId, 0x01];
    const memberAndRevision = [0, 0, 0, 0, 0, 0];
    this.transmit([
      SYSEX_START,
      UNIVERSAL_NON_REAL_TIME,
      this.getDeviceId(),
      GENERAL_INFORMATION,
      IDENTITY_REPLY,
      ROLAND_ID,
      ...family,
      ...memberAndRevision,
      SYSEX_END,
    ]);
    return 'accepted';
  }
}

module.exports = {Device, getMessageKind};
