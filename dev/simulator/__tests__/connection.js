/* global jest, beforeEach, afterEach */
const {createSimulator} = require('..');
const {computeChecksum, formatHex, parseHex} = require('../codec');

/** Long enough for a message, its reply and the interval before the next. */
const SETTLE_MS = 200;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function formatRolandMessage(command, body, modelId) {
  const checksum = formatHex([computeChecksum(parseHex(body))]);
  return `F0 41 10 00 ${modelId} ${command} ${body} ${checksum} F7`;
}

/** Returns the DT1 with `body`: the address and the data. */
function formatDataSet(body, modelId = '40') {
  return formatRolandMessage('12', body, modelId);
}

/** Returns the RQ1 with `body`: the address and the size. */
function formatDataRequest(body, modelId = '40') {
  return formatRolandMessage('11', body, modelId);
}

/**
 * Opens a simulator under fake timers. `output` collects what it transmits.
 * `send(...messages)` and `capture(act)` return what it transmitted meanwhile.
 */
function openSimulator(options) {
  const simulator = createSimulator(options);
  const output = [];
  simulator.onMessage(bytes => output.push(formatHex(bytes)));
  simulator.open();

  function capture(act, durationMs = SETTLE_MS) {
    const firstIndex = output.length;
    act();
    jest.advanceTimersByTime(durationMs);
    return output.slice(firstIndex);
  }

  function send(...messages) {
    return messages.flatMap(message =>
      capture(() => simulator.send(parseHex(message))),
    );
  }

  const getOutcome = () => simulator.log.at(-1).outcome;
  return {simulator, panel: simulator.panel, output, capture, send, getOutcome};
}

module.exports = {formatDataRequest, formatDataSet, openSimulator};
