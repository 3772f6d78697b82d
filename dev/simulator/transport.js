const {TIME_CODE_FORMATS, encodeQuarterFrame} = require('./timeCode');

const TICK_INTERVAL_MS = 8;
const MAX_QUARTER_FRAME_BACKLOG = 32;
const SYNC_GENERATOR_MTC = 1;
const SYNC_MODE_INTERNAL = 0;
const SPEEDS = {stopped: 0, playing: 1, recording: 1, ffwd: 10, rewind: -10};

/** The recorder: position, loop, auto punch, time code and the log of takes. */
class Transport {
  constructor(device) {
    this.device = device;
    this.memory = device.memory;
    this.state = 'stopped';
    this.seconds = 0;
    this.updatedAt = 0;
    this.timer = null;
    this.nextQuarterFrame = 0;
    this.takes = [];
    this.openTake = null;
  }

  isRunning() {
    return SPEEDS[this.state] === 1;
  }

  getFormat() {
    return TIME_CODE_FORMATS[this.memory.getSetting('sync', 'frame_rate')];
  }

  getSyncOffset() {
    return this.getTime('sync', 'sync_offset_time');
  }

  /** Returns `[{track, vTrack}]`, counted from 1; `vTrack` is null if unknown. */
  getArmedTracks() {
    const {memory} = this;
    const {min, max} = this.device.model.armedTrackStatus;
    return memory.parameters
      .filter(parameter => parameter.name === 'track_status')
      .filter(parameter => {
        const status = memory.readParameter(parameter);
        return status >= min && status <= max;
      })
      .map(({number}) => {
        const vTrack = memory.findParameter('track', number, 'v_track_select');
        return {
          track: number,
          vTrack: vTrack ? memory.readParameter(vTrack) + 1 : null,
        };
      });
  }

  /** Enters `state`. With auto punch on, 'recording' waits for the punch-in. */
  setState(state) {
    this.advance();
    const wasRunning = this.isRunning();
    this.state = state;
    if (!wasRunning) {
      this.restartTimeCode();
    }
    this.updateTake();
    clearInterval(this.timer);
    if (state !== 'stopped') {
      this.timer = setInterval(() => this.advance(), TICK_INTERVAL_MS);
    }
  }

  /** Starts playback; a recording continues. */
  play() {
    if (!this.isRunning()) {
      this.setState('playing');
    }
  }

  /** Ends a recording; playback continues. */
  exitRecord() {
    if (this.state === 'recording') {
      this.setState('playing');
    }
  }

  locate(seconds) {
    this.advance();
    this.closeTake();
    this.seconds = Math.max(seconds, 0);
    this.restartTimeCode();
  }

  getTime(section, name) {
    return this.memory.convertToSeconds(this.memory.getSetting(section, name));
  }

  getRegion(switchName, startName, endName) {
    const start = this.getTime('punch_loop', startName);
    const end = this.getTime('punch_loop', endName);
    const isOn = this.memory.getSetting('punch_loop', switchName) === 1;
    return isOn && start < end ? {start, end} : null;
  }

  advance() {
    const now = performance.now();
    const previousSeconds = this.seconds;
    const elapsedSeconds = (now - this.updatedAt) / 1000;
    this.updatedAt = now;
    this.seconds = Math.max(
      this.seconds + elapsedSeconds * SPEEDS[this.state],
      0,
    );
    if (!this.isRunning()) {
      return;
    }
    const loop = this.getRegion('loop_switch', 'loop_from', 'loop_to');
    if (loop && previousSeconds < loop.end && this.seconds >= loop.end) {
      this.closeTake();
      this.seconds += loop.start - loop.end;
      this.restartTimeCode();
    }
    this.updateTake();
    this.transmitQuarterFrames();
  }

  updateTake() {
    const punch = this.getRegion(
      'auto_punch_switch',
      'auto_punch_in',
      'auto_punch_out',
    );
    if (punch && this.state === 'recording' && this.seconds >= punch.end) {
      this.state = 'playing';
      this.closeTake(punch.end);
    }
    if (this.state !== 'recording') {
      this.closeTake();
    } else if (!this.openTake && this.seconds >= (punch?.start ?? 0)) {
      const tracks = this.getArmedTracks();
      this.openTake = {tracks, startSeconds: this.seconds, endSeconds: null};
      if (tracks.length > 0) {
        this.takes.push(this.openTake);
      }
    }
  }

  closeTake(endSeconds = this.seconds) {
    if (this.openTake) {
      this.openTake.endSeconds = endSeconds;
      this.openTake = null;
    }
  }

  getQuarterFrameIndex() {
    const seconds = this.seconds + this.getSyncOffset();
    return seconds * this.getFormat().frameRate * 4;
  }

  restartTimeCode() {
    this.nextQuarterFrame = Math.ceil(this.getQuarterFrameIndex() / 8) * 8;
  }

  transmitQuarterFrames() {
    const {memory} = this;
    const dueIndex = this.getQuarterFrameIndex();
    const isEnabled =
      memory.getSetting('sync', 'sync_mode') === SYNC_MODE_INTERNAL &&
      memory.getSetting('sync', 'midi_out_sync_generator') ===
        SYNC_GENERATOR_MTC;
    const backlog = Math.abs(dueIndex - this.nextQuarterFrame);
    if (!isEnabled || backlog > MAX_QUARTER_FRAME_BACKLOG) {
      this.restartTimeCode();
      return;
    }
    for (; this.nextQuarterFrame <= dueIndex; this.nextQuarterFrame++) {
      const bytes = encodeQuarterFrame(this.nextQuarterFrame, this.getFormat());
      this.device.transmit(bytes, 'transport');
    }
  }
}

module.exports = {Transport};
