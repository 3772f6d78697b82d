/**
 * Codec for USB-MIDI 1.0 event packets. A packet is `cable << 4 | codeIndex`
 * followed by three MIDI bytes, padded with zeros. Only cable 0, the first
 * port of an interface, is used.
 */

const PACKET_LENGTH = 4;
const PAYLOAD_LENGTH = 3;
const CABLE_NUMBER = 0;

const SYSEX_START = 0xf0;
const SYSEX_END = 0xf7;

const CODE_INDEX_SYSEX_CONTINUE = 0x4;
const CODE_INDEX_SINGLE_BYTE = 0xf;
const SYSTEM_COMMON_CODE_INDEXES = {0xf1: 0x2, 0xf2: 0x3, 0xf3: 0x2, 0xf6: 0x5};

/** MIDI byte count by code index. Indexes 0 and 1 are reserved. */
const BYTE_COUNTS = [0, 0, 2, 3, 3, 1, 2, 3, 3, 3, 3, 3, 2, 2, 3, 1];

/**
 * Encodes whole MIDI messages, each with its own status byte, as packets.
 *
 * @param {Uint8Array} bytes
 * @returns {Uint8Array}
 * @throws {Error} If a message is incomplete or lacks its status byte.
 */
export function encodePackets(bytes) {
  const packets = [];
  let offset = 0;
  while (offset < bytes.length) {
    const message = readMessage(bytes, offset);
    for (let start = 0; start < message.length; start += PAYLOAD_LENGTH) {
      const payload = message.subarray(start, start + PAYLOAD_LENGTH);
      const [first, second = 0, third = 0] = payload;
      const codeIndex =
        message[0] === SYSEX_START
          ? getSysExCodeIndex(payload)
          : getCodeIndex(first);
      packets.push((CABLE_NUMBER << 4) | codeIndex, first, second, third);
    }
    offset += message.length;
  }
  return Uint8Array.from(packets);
}

/**
 * Extracts the MIDI bytes of one USB transfer, without validating them: the
 * server's parser counts damaged messages. Padding, other cables and a
 * trailing partial packet are skipped.
 *
 * @param {Uint8Array} packets
 * @returns {Uint8Array}
 */
export function decodePackets(packets) {
  const bytes = [];
  for (
    let offset = 0;
    offset + PACKET_LENGTH <= packets.length;
    offset += PACKET_LENGTH
  ) {
    const header = packets[offset];
    if (header >> 4 === CABLE_NUMBER) {
      const byteCount = BYTE_COUNTS[header & 0xf];
      bytes.push(...packets.subarray(offset + 1, offset + 1 + byteCount));
    }
  }
  return Uint8Array.from(bytes);
}

function readMessage(bytes, offset) {
  const status = bytes[offset];
  if (status < 0x80) {
    throw new Error(`encode USB-MIDI: no status byte at offset ${offset}`);
  }
  const endOffset =
    status === SYSEX_START
      ? bytes.indexOf(SYSEX_END, offset) + 1
      : offset + BYTE_COUNTS[getCodeIndex(status)];
  if (endOffset <= offset || endOffset > bytes.length) {
    throw new Error(`encode USB-MIDI: incomplete message at offset ${offset}`);
  }
  return bytes.subarray(offset, endOffset);
}

function getCodeIndex(status) {
  if (status < SYSEX_START) {
    return status >> 4;
  }
  return SYSTEM_COMMON_CODE_INDEXES[status] ?? CODE_INDEX_SINGLE_BYTE;
}

/** Code indexes 5, 6 and 7 end a SysEx message with 1, 2 and 3 bytes. */
function getSysExCodeIndex(payload) {
  const isLastPacket = payload[payload.length - 1] === SYSEX_END;
  return CODE_INDEX_SYSEX_CONTINUE + (isLastPacket ? payload.length : 0);
}
