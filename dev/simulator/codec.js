const SYSEX_START = 0xf0;
const SYSEX_END = 0xf7;
const ROLAND_ID = 0x41;
const BROADCAST_DEVICE_ID = 0x7f;
const DATA_REQUEST = 0x11;
const DATA_SET = 0x12;

/** Parses text such as 'F0 41 10' into bytes. */
function parseHex(text) {
  return text.split(' ').map(pair => parseInt(pair, 16));
}

/** Formats bytes as text such as 'F0 41 10'. */
function formatHex(bytes) {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0'))
    .join(' ')
    .toUpperCase();
}

/** Returns the number that `digits` spell in `base`, most significant first. */
function decodeDigits(digits, base = 128) {
  return digits.reduce((total, digit) => total * base + digit, 0);
}

/** Returns `value` as `size` digits in `base`, most significant first. */
function encodeDigits(value, size, base = 128) {
  return Array.from(
    {length: size},
    (_, index) => Math.floor(value / base ** (size - 1 - index)) % base,
  );
}

function defineUnsigned(size, base = 128) {
  return {
    size,
    encode: value => encodeDigits(value, size, base),
    decode: bytes =>
      bytes.every(byte => byte < base) ? decodeDigits(bytes, base) : NaN,
  };
}

function defineText(size) {
  return {
    size,
    encode: text =>
      Array.from(text.padEnd(size).slice(0, size), char => char.charCodeAt(0)),
    decode: bytes => String.fromCharCode(...bytes).replace(/ +$/, ''),
  };
}

const signed14 = {
  size: 2,
  encode: value => encodeDigits(value & 0x3fff, 2),
  decode: bytes => (decodeDigits(bytes) << 18) >> 18,
};

const date = {
  size: 8,
  encode(isoTime) {
    const time = new Date(isoTime);
    return [
      time.getUTCSeconds(),
      time.getUTCMinutes(),
      time.getUTCHours(),
      time.getUTCDay() + 1,
      time.getUTCDate(),
      time.getUTCMonth() + 1,
      ...encodeDigits(time.getUTCFullYear(), 2),
    ];
  },
  decode([second, minute, hour, , day, month, ...year]) {
    return new Date(
      Date.UTC(decodeDigits(year), month - 1, day, hour, minute, second),
    ).toISOString();
  },
};

/** The value encodings by name: `{size, encode(value), decode(bytes)}`. */
const encodings = {
  u7: defineUnsigned(1),
  u7OrOff: defineUnsigned(1),
  u14: defineUnsigned(2),
  u28: defineUnsigned(4),
  nibble32: defineUnsigned(8, 16),
  s14: signed14,
  level: signed14,
  ascii12: defineText(12),
  ascii100: defineText(100),
  date,
};

/** Returns Roland's checksum of the address and data (or size) bytes. */
function computeChecksum(bytes) {
  return -bytes.reduce((total, byte) => total + byte, 0) & 0x7f;
}

/** Returns an RQ1 or DT1 message; `body` is the address and the size or data. */
function encodeRolandMessage({deviceId, modelId, command, body}) {
  const header = [SYSEX_START, ROLAND_ID, deviceId, 0, modelId, command];
  return [...header, ...body, computeChecksum(body), SYSEX_END];
}

function getMessageSize(status) {
  return (status & 0xe0) === 0xc0 ? 2 : 3;
}

/**
 * Splits a frame of SysEx and channel messages, and expands running status.
 * Each result is `{bytes, isComplete}`.
 */
function splitMessages(frame) {
  const messages = [];
  let current = null;
  for (const byte of frame) {
    const isStatus = byte >= 0x80 && byte !== SYSEX_END;
    if (isStatus || !current || current.isComplete) {
      const hasRunningStatus = !isStatus && current?.bytes[0] < SYSEX_START;
      current = {bytes: hasRunningStatus ? [current.bytes[0]] : []};
      messages.push(current);
    }
    current.bytes.push(byte);
    const [status] = current.bytes;
    current.isComplete =
      status === SYSEX_START
        ? byte === SYSEX_END
        : status >= 0x80 && current.bytes.length === getMessageSize(status);
  }
  return messages;
}

module.exports = {
  BROADCAST_DEVICE_ID,
  DATA_REQUEST,
  DATA_SET,
  ROLAND_ID,
  SYSEX_END,
  SYSEX_START,
  computeChecksum,
  decodeDigits,
  encodeDigits,
  encodeRolandMessage,
  encodings,
  formatHex,
  parseHex,
  splitMessages,
};
