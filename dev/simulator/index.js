const {replayCapture} = require('./capture');
const {parseHex} = require('./codec');
const {
  SCENE_SECTIONS,
  SILENT_LEVEL,
  UNASSIGNED,
  VIOLATIONS,
} = require('./constants');
const {models} = require('./models');
const {resolveOptions} = require('./options');
const {SimulatedPort} = require('./port');

function isMatch(object, filter) {
  return Object.entries(filter).every(([key, value]) => object[key] === value);
}

/**
 * A simulated console, usable as a ConsolePort in Node and in React Native.
 *
 * Parameters are addressed by the chart's section, instance number (from 1) and
 * name, as in data/; an effect parameter's name is its index. Values are raw.
 *
 * `log` holds each received message as `{timeMs, sentAtMs, bytes, hex, kind,
 * outcome, writes}`, with times from `performance.now()`. `counters` holds the
 * count of each outcome. `panel` acts as a person at the console.
 */
class Simulator extends SimulatedPort {
  /** Moves the MIDI cables to another console; the interface stays attached. */
  swapConsole(overrides) {
    this.device.halt();
    this.fromConsole.clear();
    this.connectConsole(resolveOptions(overrides));
  }

  hasParameter(section, number, name) {
    return Boolean(this.device.memory.findParameter(section, number, name));
  }

  getValue(section, number, name) {
    return this.device.memory.getValue(section, number, name);
  }

  /** Changes memory without transmitting; `panel.setValue` transmits. */
  setValue(section, number, name, value) {
    const parameter = this.device.memory.getParameter(section, number, name);
    this.device.applyWrite(parameter, value);
  }

  /** Returns `{'track.3.fader_level': value}`, by default for mixer and effects. */
  takeSnapshot(sections = SCENE_SECTIONS) {
    return this.device.memory.takeSnapshot(sections);
  }

  /** Returns `{key: {before, after}}` for each value that differs from `snapshot`. */
  diffSnapshot(snapshot) {
    return this.device.memory.diffSnapshot(snapshot);
  }

  /** Returns the log entries that have every field of `filter`. */
  getMessages(filter = {}) {
    return this.log.filter(entry => isMatch(entry, filter));
  }

  /** Returns the applied `{section, number, name, value, timeMs}` that match `filter`. */
  getWrites(filter = {}) {
    return this.log
      .flatMap(({writes, timeMs}) => writes.map(write => ({...write, timeMs})))
      .filter(write => isMatch(write, filter));
  }

  /** Returns the writes to the mixer and effects, without those to settings. */
  getMixerWrites() {
    return this.getWrites().filter(({section}) =>
      SCENE_SECTIONS.includes(section),
    );
  }

  /** Returns `{outcome, hex}` for each logged message that broke a rule. */
  getViolations() {
    return this.log
      .filter(({outcome}) => VIOLATIONS.includes(outcome))
      .map(({outcome, hex}) => ({outcome, hex}));
  }

  /** Returns `{state, seconds}`; `state` uses the names of `transport.state`. */
  getTransport() {
    const {state, seconds} = this.device.transport;
    return {state, seconds};
  }

  /** Returns `[{tracks: [{track, vTrack}], startSeconds, endSeconds}]`. */
  getTakes() {
    return this.device.transport.takes;
  }

  /** Returns `[{time, seconds, name}]`; `time` is in blocks. */
  getMarkers() {
    return this.device.markers.list.map(marker => ({
      ...marker,
      seconds: this.convertToSeconds(marker.time),
    }));
  }

  convertToBlocks(seconds) {
    return this.device.memory.convertToBlocks(seconds);
  }

  convertToSeconds(blockCount) {
    return this.device.memory.convertToSeconds(blockCount);
  }

  /**
   * Sets the peak level of a meter of 'input', 'track', 'fx_return', 'aux' or
   * 'master'. A steady signal shows exactly `levelDb`, whatever the transport.
   */
  setSignal(section, number, {levelDb, isSteady = false}) {
    this.device.meters.setSignal(section, number, {levelDb, isSteady});
  }

  /** Changes the probabilities of lost and corrupt messages; an omitted one is 0. */
  setFaultRates({lossRate = 0, corruptionRate = 0}) {
    Object.assign(this.faults, {lossRate, corruptionRate});
  }

  /** Loses the next message for which `predicate({direction, bytes, hex, kind})` holds. */
  dropNext(predicate) {
    this.faults.dropPredicates.push(predicate);
  }

  /** Puts arbitrary bytes, or text such as 'F0 41', on the console's output. */
  transmitRaw(bytes) {
    this.transmit(typeof bytes === 'string' ? parseHex(bytes) : [...bytes]);
  }

  /** Replays the console's side of a console check report. */
  replayCapture(report) {
    return replayCapture(this.device, report);
  }

  /** Stops every timer. */
  dispose() {
    this.close();
    this.toConsole.clear();
    this.device.halt();
  }
}

/** Returns a simulator; `overrides` replaces the defaults in options.js. */
function createSimulator(overrides = {}) {
  return new Simulator(resolveOptions(overrides));
}

module.exports = {SILENT_LEVEL, UNASSIGNED, createSimulator, models};
