const METER_STATUS = 0xaf;
const SILENCE = 127;
const FIRST_MASTER_NOTE = 32;
const FIRST_STATUS_NOTE = 40;
const FRAMES_PER_STATUS = 15;
const DEFAULT_SIGNAL = {levelDb: -16, isSteady: false};
const BEAT_MS = 500;
const POST_FADER = 1;
const TRACK_DISPLAY_SECTION = 4;

/** Meter status values by raw `track_status` (1 play, 2 record, 3 off). */
const TRACK_STATUS_VALUES = {1: 1, 2: 3, 3: 0};

/** What each raw `meter_display_section` shows. */
const DISPLAY_SECTIONS = {
  1: {section: 'analog_input', meterCount: 16},
  2: {section: 'digital_input', meterCount: 20},
  3: {section: 'input', meterCount: 24},
  4: {section: 'track', meterCount: 24},
  5: {section: 'fx_return', meterCount: 16, isStereo: true},
  6: {section: 'aux', meterCount: 16},
  7: {section: 'analog_output', meterCount: 8},
  8: {section: 'digital_output', meterCount: 20},
};

/** Returns the dB below its peak of a signal that decays after each beat. */
function getEnvelope(note, timeMs) {
  const phase = (timeMs / BEAT_MS + note * 0.37) % 1;
  const swell = Math.sin(timeMs / 1300 + note * 2.1);
  return -phase * (5 + (note % 4) * 2) + 2 * (swell - 1);
}

/** Makes up the signal levels that the console's meters show. */
class Meters {
  constructor(device) {
    this.device = device;
    this.memory = device.memory;
    this.signals = new Map();
    this.frameCount = 0;
  }

  setSignal(section, number, signal) {
    this.signals.set(`${section}.${number}`, signal);
  }

  /** Returns the next frame, with running status, or null while meters are off. */
  createFrame() {
    const displaySection = this.memory.getSetting(
      'system',
      'meter_display_section',
    );
    const display = DISPLAY_SECTIONS[displaySection];
    if (!display || !this.device.model.hasMeters) {
      return null;
    }
    const frame = [METER_STATUS];
    for (let note = 0; note < display.meterCount; note++) {
      const number = (display.isStereo ? note >> 1 : note) + 1;
      frame.push(note, this.getMeterValue(display.section, number, note));
    }
    for (let note = FIRST_MASTER_NOTE; note < FIRST_MASTER_NOTE + 4; note++) {
      frame.push(note, this.getMeterValue('master', 1, note % 2));
    }
    const isStatusDue = this.frameCount++ % FRAMES_PER_STATUS === 0;
    if (displaySection === TRACK_DISPLAY_SECTION && isStatusDue) {
      for (let index = 0; index < display.meterCount; index++) {
        const status = this.memory.getValue('track', index + 1, 'track_status');
        frame.push(FIRST_STATUS_NOTE + index, TRACK_STATUS_VALUES[status]);
      }
    }
    return frame;
  }

  getMeterValue(section, number, note) {
    const {levelDb, isSteady} =
      this.signals.get(`${section}.${number}`) ?? DEFAULT_SIGNAL;
    const level = isSteady
      ? levelDb
      : levelDb +
        this.getGain(section, number) +
        getEnvelope(note, performance.now());
    return Math.min(Math.max(Math.round(-level), 0), SILENCE);
  }

  getGain(section, number) {
    const {memory} = this;
    const {transport, effects} = this.device;
    if (section === 'master') {
      return memory.getSetting('master', 'master_level') / 10;
    }
    if (
      (section === 'track' && !transport.isRunning()) ||
      (section === 'fx_return' && number > effects.count)
    ) {
      return -Infinity;
    }
    const fader = memory.findParameter(section, number, 'fader_level');
    if (fader && memory.getSetting('system', 'meter_position') === POST_FADER) {
      return memory.getValue(section, number, 'mute')
        ? -Infinity
        : memory.readParameter(fader) / 10;
    }
    return 0;
  }
}

module.exports = {Meters};
