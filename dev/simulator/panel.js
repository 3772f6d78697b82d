const {MIXER_SECTIONS, MixerControlType} = require('./constants');
const {
  Command,
  encodeLocate,
  executeCommand,
  transmitCommand,
} = require('./machineControl');
const {isInRange} = require('./memory');

const SECONDS_PER_DAY = 24 * 60 * 60;
const PATCHES_PER_BANK = 100;

/** What a person at the console can do. It transmits as the console would. */
class Panel {
  constructor(device) {
    this.device = device;
    this.loadedSongCount = 0;
  }

  /**
   * Changes a parameter to the raw `value`. Only mixer parameters are
   * transmitted, as DT1 or Control Change according to MIXER CONTROL TYPE.
   */
  setValue(section, number, name, value) {
    const {device} = this;
    const {memory} = device;
    const parameter = memory.getParameter(section, number, name);
    if (!isInRange(parameter, value)) {
      throw new RangeError(
        `${section}.${number}.${name} is ${value}, expected ${parameter.min} to ${parameter.max}`,
      );
    }
    device.applyWrite(parameter, value);
    if (!MIXER_SECTIONS.includes(section)) {
      return;
    }
    const {address, size} = parameter;
    const controlType = memory.getSetting('midi', 'mixer_control_type');
    if (controlType === MixerControlType.CONTROL_CHANGE) {
      device.channelMessages.transmitControlChange(parameter, value);
    } else if (controlType === MixerControlType.EXCLUSIVE && address >= 0) {
      device.transmitDataSet(address, memory.readBytes(address, size));
    }
  }

  play() {
    this.pressButton([Command.DEFERRED_PLAY]);
  }

  stop() {
    this.pressButton([Command.STOP]);
  }

  /** Starts recording, or punches out while recording. */
  record() {
    const isRecording = this.device.transport.state === 'recording';
    this.pressButton([
      isRecording ? Command.RECORD_EXIT : Command.RECORD_STROBE,
    ]);
  }

  /** The console does not transmit this button. */
  fastForward() {
    executeCommand(this.device, [Command.FAST_FORWARD]);
  }

  /** The console does not transmit this button. */
  rewind() {
    executeCommand(this.device, [Command.REWIND]);
  }

  /** Moves to `seconds` from the song's start, as choosing a marker does. */
  locate(seconds) {
    this.pressButton(encodeLocate(this.device, seconds));
  }

  addMarker(seconds, name = '') {
    this.device.markers.add(this.device.memory.convertToBlocks(seconds), name);
  }

  /** Stores the mixer and effects as scene `sceneNumber`, counted from 0. */
  storeScene(sceneNumber) {
    this.device.scenes.store(sceneNumber);
  }

  /** Recalls a scene, and transmits nothing. */
  recallScene(sceneNumber) {
    this.device.scenes.recall(sceneNumber);
  }

  /** Loads patch `patchNumber` (user patches start at 300), and transmits nothing. */
  selectPatch(processorNumber, patchNumber) {
    this.device.effects.selectPatch(
      processorNumber,
      Math.floor(patchNumber / PATCHES_PER_BANK),
      patchNumber % PATCHES_PER_BANK,
    );
  }

  /**
   * Loads a song with initial values, and transmits nothing. `song` takes the
   * options `songName`, `createdAt`, `sampleRate`, `frameRate` and
   * `hasFactorySettings`. Without `createdAt`, each call is another song.
   */
  loadSong(song = {}) {
    const {options} = this.device;
    this.loadedSongCount++;
    const createdAt = new Date(
      Date.parse(options.createdAt) +
        this.loadedSongCount * SECONDS_PER_DAY * 1000,
    ).toISOString();
    this.device.loadSong({
      ...options,
      hasFactorySettings: false,
      songName: `Song ${this.loadedSongCount + 1}`,
      createdAt,
      ...song,
    });
  }

  /** Switches the console off. The USB interface stays attached. */
  powerOff() {
    this.device.halt();
    this.device.isPowered = false;
  }

  /** Switches the console on, with its song as it was and its meters off. */
  powerOn() {
    const {device} = this;
    device.isPowered = true;
    device.transport.locate(0);
    device.memory.setValue('system', 1, 'meter_display_section', 0);
    transmitCommand(device, [Command.RESET]);
  }

  pressButton(command) {
    if (
      this.device.isPowered &&
      executeCommand(this.device, command) === 'accepted'
    ) {
      transmitCommand(this.device, command);
    }
  }
}

module.exports = {Panel};
