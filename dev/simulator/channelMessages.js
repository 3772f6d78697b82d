const {encodings} = require('./codec');
const {MixerControlType} = require('./constants');
const levelTable = require('./data/levelTable.json');

const CONTROL_CHANGE = 0xb0;
const SCENE_CHANNEL = 16;
const Controller = {
  BANK_MSB: 0,
  DATA_MSB: 6,
  BANK_LSB: 32,
  DATA_LSB: 38,
  NRPN_LSB: 98,
  NRPN_MSB: 99,
};

/** The VS-2480's raw track status (off, record, play) by 42-value controller range. */
const TRACK_STATUSES = [3, 2, 1];
const TRACK_STATUS_RANGE = 42;

/** Track statuses of the 3-byte models, by 32-value controller range. */
const RANGED_STATUSES = ['mute', 'play', 'record', 'source'];
const RUNNING_STATUS_CHANGES = {
  mute: ['mute', 'play'],
  play: ['mute', 'play'],
  record: ['record', 'source'],
  source: ['mute', 'record', 'source'],
};

function convertFromController({name, encoding, min, max}, value) {
  if (encoding === 'level') {
    return levelTable[value];
  }
  if (name === 'track_status' && max < 127) {
    return TRACK_STATUSES[Math.min(Math.floor(value / TRACK_STATUS_RANGE), 2)];
  }
  return Math.max(value, min);
}

function convertToController({name, encoding, max}, value) {
  if (encoding === 'level') {
    return levelTable.findIndex(level => level >= value);
  }
  if (name === 'track_status' && max < 127) {
    return TRACK_STATUSES.indexOf(value) * TRACK_STATUS_RANGE;
  }
  return value;
}

/** Receives Control Change and Program Change, and transmits mixer controllers. */
class ChannelMessages {
  constructor(device) {
    this.device = device;
    this.memory = device.memory;
    this.controllerValues = new Map();
    this.assignments = device.model.controllers.flatMap(
      ([section, name, controller, firstNumber, firstChannel, count, step]) =>
        Array.from({length: count}, (_, index) => ({
          controller,
          channel: firstChannel + index * step,
          parameter: this.memory.getParameter(
            section,
            firstNumber + index * step,
            name,
          ),
        })),
    );
  }

  /** Transmits a panel move, if `parameter` has a controller. */
  transmitControlChange(parameter, value) {
    const assignment = this.assignments.find(
      candidate => candidate.parameter === parameter,
    );
    if (assignment) {
      this.device.transmit([
        CONTROL_CHANGE | (assignment.channel - 1),
        assignment.controller,
        convertToController(parameter, value),
      ]);
    }
  }

  /** Handles a received Program Change and returns its outcome. */
  receiveProgramChange({bytes: [status, program]}) {
    const {memory, device} = this;
    const channel = (status & 0xf) + 1;
    if (channel === SCENE_CHANNEL) {
      return memory.getSetting('midi', 'scene_program_change_rx')
        ? device.scenes.recall(program)
        : 'ignored';
    }
    const bank = this.getController(channel, Controller.BANK_LSB);
    return memory.getSetting('midi', 'effect_program_change_rx') &&
      channel <= device.effects.count
      ? device.effects.selectPatch(channel, bank, program)
      : 'ignored';
  }

  /** Handles a received Control Change and returns its outcome. */
  receiveControlChange(entry) {
    const [status, controller, value] = entry.bytes;
    const channel = (status & 0xf) + 1;
    if (!Object.values(Controller).includes(controller)) {
      return this.receiveMixerController(entry, channel, controller, value);
    }
    this.controllerValues.set(`${channel}.${controller}`, value);
    return controller === Controller.DATA_LSB
      ? this.receiveEffectParameter(entry, channel)
      : 'accepted';
  }

  getController(channel, controller) {
    return this.controllerValues.get(`${channel}.${controller}`) ?? 0;
  }

  receiveEffectParameter(entry, channel) {
    const {memory, device} = this;
    const index = this.getController(channel, Controller.NRPN_LSB);
    const parameter = memory.findParameter('effect', channel, index);
    if (
      !parameter ||
      this.getController(channel, Controller.NRPN_MSB) !== 0 ||
      !memory.getSetting('midi', 'effect_control_change_rx')
    ) {
      return 'ignored';
    }
    const value = encodings.s14.decode([
      this.getController(channel, Controller.DATA_MSB),
      this.getController(channel, Controller.DATA_LSB),
    ]);
    const refusal = device.effects.checkWrite(parameter, value, name =>
      name === index ? value : memory.getValue('effect', channel, name),
    );
    if (refusal) {
      return refusal;
    }
    device.applyWrite(parameter, value, entry);
    return 'accepted';
  }

  receiveMixerController(entry, channel, controller, controllerValue) {
    const {parameter} =
      this.assignments.find(
        candidate =>
          candidate.channel === channel && candidate.controller === controller,
      ) ?? {};
    const controlType = this.memory.getSetting('midi', 'mixer_control_type');
    if (!parameter || controlType !== MixerControlType.CONTROL_CHANGE) {
      return 'ignored';
    }
    const value = convertFromController(parameter, controllerValue);
    if (!this.isChangeAllowed(parameter, value)) {
      return 'ignored';
    }
    this.device.applyWrite(parameter, value, entry);
    return 'accepted';
  }

  /** While the transport runs, only some track status changes are accepted. */
  isChangeAllowed(parameter, value) {
    const {transport} = this.device;
    if (parameter.name !== 'track_status' || !transport.isRunning()) {
      return true;
    }
    const [from, to] = [this.memory.readParameter(parameter), value].map(
      status => {
        if (parameter.max === 127) {
          return RANGED_STATUSES[status >> 5];
        }
        return {1: 'play', 2: 'record', 3: 'mute'}[status];
      },
    );
    const changesTake =
      transport.state === 'recording' && [from, to].includes('record');
    return !changesTake && RUNNING_STATUS_CHANGES[from].includes(to);
  }
}

module.exports = {ChannelMessages};
