const {SYSEX_START, formatHex, splitMessages} = require('./codec');
const {OUTCOMES} = require('./constants');
const {Device, getMessageKind} = require('./device');
const {Faults} = require('./faults');
const {models} = require('./models');
const {Panel} = require('./panel');
const {BYTE_TIME_MS, Wire} = require('./wire');

const MIN_SYSEX_INTERVAL_MS = 25;
const CLOCK_TOLERANCE_MS = 0.5;
const METER_INTERVAL_MS = 1000 / 15;
const MAX_LOG_LENGTH = 100000;

/** The ConsolePort: a USB-MIDI interface, its two cables and the console. */
class SimulatedPort {
  constructor(options) {
    this.connectConsole(options);
    this.faults = new Faults(options);
    this.toConsole = new Wire(entry => this.receive(entry));
    this.fromConsole = new Wire(({bytes}) =>
      this.emit('message', Uint8Array.from(bytes)),
    );
    this.listeners = {
      message: new Set(),
      detach: new Set(),
      attach: new Set(),
      receive: new Set(),
    };
    this.isAttached = true;
    this.isOpen = false;
    this.meterTimer = null;
    this.inputIdleAt = 0;
    this.lastSysExEndAt = -Infinity;
    this.clearLog();
  }

  connectConsole(options) {
    this.options = options;
    this.model = models[options.model];
    this.device = new Device(this.model, options, (bytes, queueName) =>
      this.transmit(bytes, queueName),
    );
    this.panel = new Panel(this.device);
  }

  async open() {
    if (!this.isAttached) {
      throw new Error('open: the simulated interface is unplugged');
    }
    this.isOpen = true;
    clearInterval(this.meterTimer);
    this.meterTimer = setInterval(
      () => this.transmitMeters(),
      METER_INTERVAL_MS,
    );
  }

  /**
   * Puts whole messages on the wire. Their times are computed from this call,
   * so a late timer can never cause an interval violation.
   */
  async send(frame) {
    if (!this.isOpen) {
      throw new Error('send: the simulated interface is not open');
    }
    const sentAtMs = performance.now();
    for (const {bytes, isComplete} of splitMessages(frame)) {
      const startAt = Math.max(sentAtMs, this.inputIdleAt);
      this.inputIdleAt = startAt + bytes.length * BYTE_TIME_MS;
      const entry = {
        ...describeMessage('toConsole', bytes),
        sentAtMs,
        outcome: isComplete ? null : 'malformed',
        writes: [],
      };
      if (bytes[0] === SYSEX_START) {
        const interval = startAt - this.lastSysExEndAt + CLOCK_TOLERANCE_MS;
        if (interval < MIN_SYSEX_INTERVAL_MS) {
          entry.outcome = 'intervalViolation';
        }
        this.lastSysExEndAt = this.inputIdleAt;
      }
      this.toConsole.enqueue(entry);
    }
  }

  onMessage(listener) {
    return this.subscribe('message', listener);
  }

  onDetach(listener) {
    return this.subscribe('detach', listener);
  }

  /** Calls `listener` when the interface is plugged in again. */
  onAttach(listener) {
    return this.subscribe('attach', listener);
  }

  /** Calls `listener` with the log entry of each message that the console handled. */
  onReceive(listener) {
    return this.subscribe('receive', listener);
  }

  close() {
    this.isOpen = false;
    clearInterval(this.meterTimer);
    this.fromConsole.clear();
  }

  /** Unplugs the USB interface. The console keeps running. */
  unplug() {
    if (this.isAttached) {
      this.isAttached = false;
      this.close();
      this.toConsole.clear();
      this.emit('detach');
    }
  }

  replug() {
    if (!this.isAttached) {
      this.isAttached = true;
      this.emit('attach');
    }
  }

  /** Empties `log` and zeroes `counters`. */
  clearLog() {
    this.log = [];
    this.counters = Object.fromEntries(OUTCOMES.map(outcome => [outcome, 0]));
  }

  subscribe(event, listener) {
    this.listeners[event].add(listener);
    return () => {
      this.listeners[event].delete(listener);
    };
  }

  emit(event, value) {
    [...this.listeners[event]].forEach(listener => listener(value));
  }

  receive(entry) {
    entry.timeMs = performance.now();
    entry.outcome ??= this.getFaultOutcome(entry) ?? this.device.receive(entry);
    this.counters[entry.outcome]++;
    this.log.push(entry);
    if (this.log.length > MAX_LOG_LENGTH) {
      this.log.splice(0, MAX_LOG_LENGTH / 2);
    }
    this.emit('receive', entry);
  }

  getFaultOutcome(message) {
    if (this.faults.isLost(message)) {
      return 'lost';
    }
    return this.faults.isCorrupted(message) ? 'corrupted' : undefined;
  }

  transmit(bytes, queueName) {
    if (!this.isOpen) {
      return;
    }
    const fault = this.getFaultOutcome(describeMessage('fromConsole', bytes));
    if (fault) {
      this.counters[fault]++;
    }
    if (fault !== 'lost') {
      const output = fault ? this.faults.corrupt(bytes) : bytes;
      this.fromConsole.enqueue({bytes: output}, queueName);
    }
  }

  /** A frame is skipped while the previous one still waits for the wire. */
  transmitMeters() {
    const frame =
      !this.fromConsole.hasQueued('meters') && this.device.meters.createFrame();
    if (frame) {
      this.device.transmit(frame, 'meters');
    }
  }
}

function describeMessage(direction, bytes) {
  return {direction, bytes, hex: formatHex(bytes), kind: getMessageKind(bytes)};
}

module.exports = {SimulatedPort};
