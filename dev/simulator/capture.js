const {
  computeChecksum,
  decodeDigits,
  parseHex,
  splitMessages,
} = require('./codec');
const {getMessageKind} = require('./device');

const REPORT_FORMAT = 'longthrow-console-check';
const REPORT_VERSION = 1;
const ROLAND_HEADER_SIZE = 6;

/** Stores the captured DT1 messages, so that later reads agree with them. */
function storeDataSets({memory, model}, frame) {
  for (const {bytes, isComplete} of splitMessages(frame)) {
    const body = bytes.slice(ROLAND_HEADER_SIZE, -2);
    if (
      isComplete &&
      getMessageKind(bytes) === 'dataSet' &&
      computeChecksum(body) === bytes[bytes.length - 2]
    ) {
      const address = decodeDigits(body.slice(0, model.addressSize));
      memory.writeBytes(address, body.slice(model.addressSize));
    }
  }
}

/**
 * Transmits what the console sent in a console check `report`, byte for byte
 * and at the captured intervals. Resolves when the last bytes are queued.
 */
async function replayCapture(device, report) {
  if (report.format !== REPORT_FORMAT || report.version !== REPORT_VERSION) {
    throw new Error(
      `replayCapture: report is ${report.format} version ${report.version}, expected ${REPORT_FORMAT} version ${REPORT_VERSION}`,
    );
  }
  const entries = report.capture.filter(
    ({direction}) => direction === 'fromConsole',
  );
  const offsetMs = performance.now() - (entries[0]?.timeMs ?? 0);
  for (const {timeMs, bytes} of entries) {
    const delayMs = Math.max(timeMs + offsetMs - performance.now(), 0);
    await new Promise(resolve => setTimeout(resolve, delayMs));
    const frame = parseHex(bytes);
    storeDataSets(device, frame);
    device.output(frame);
  }
}

module.exports = {replayCapture};
