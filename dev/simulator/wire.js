/** The time that one byte takes at 31,250 baud. */
const BYTE_TIME_MS = 0.32;

/**
 * One direction of a MIDI cable. It delivers each message once its last byte
 * has been transmitted. Messages of one queue keep their order, and the queues
 * take turns, so that a long reply starves neither meters nor time code.
 * Transmission times are computed, so a late timer does not slow the wire.
 */
class Wire {
  constructor(deliver) {
    this.deliver = deliver;
    this.queues = new Map();
    this.idleAt = 0;
    this.lastTurn = null;
    this.current = null;
    this.timer = null;
  }

  /** Queues `message`, an object with `bytes`. */
  enqueue(message, queueName = 'default') {
    if (!this.queues.has(queueName)) {
      this.queues.set(queueName, []);
    }
    this.queues.get(queueName).push({message, queuedAt: performance.now()});
    if (!this.current) {
      this.startNext();
      this.scheduleDelivery();
    }
  }

  hasQueued(queueName) {
    return this.queues.has(queueName);
  }

  /** Discards everything that has not been delivered. */
  clear() {
    clearTimeout(this.timer);
    this.queues.clear();
    this.current = null;
    this.idleAt = 0;
  }

  chooseQueueName() {
    // Quarter frames are due every 8 ms, so they never wait for a turn.
    if (this.hasQueued('transport')) {
      return 'transport';
    }
    const names = [...this.queues.keys()];
    this.lastTurn = names.find(name => name !== this.lastTurn) ?? names[0];
    return this.lastTurn;
  }

  startNext() {
    const name = this.chooseQueueName();
    const queue = this.queues.get(name);
    this.current = queue?.shift();
    if (!this.current) {
      return;
    }
    if (queue.length === 0) {
      this.queues.delete(name);
    }
    this.idleAt =
      Math.max(this.idleAt, this.current.queuedAt) +
      this.current.message.bytes.length * BYTE_TIME_MS;
  }

  scheduleDelivery() {
    clearTimeout(this.timer);
    if (this.current) {
      const delay = Math.max(Math.ceil(this.idleAt - performance.now()), 0);
      this.timer = setTimeout(() => this.deliverDue(), delay);
    }
  }

  deliverDue() {
    while (this.current && this.idleAt <= performance.now()) {
      const {message} = this.current;
      this.startNext();
      this.deliver(message);
    }
    this.scheduleDelivery();
  }
}

module.exports = {BYTE_TIME_MS, Wire};
