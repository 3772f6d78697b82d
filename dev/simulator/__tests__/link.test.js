const {parseHex} = require('../codec');
const {
  formatDataRequest,
  formatDataSet,
  openSimulator,
} = require('./connection');

const MUTE_ON = formatDataSet('04 22 00 10 01');
const MUTE_OFF = formatDataSet('04 22 00 10 00');
const READ_INPUT = formatDataRequest('04 00 00 00 00 00 01 19');
const IDENTITY_REQUEST = 'F0 7E 7F 06 01 F7';

describe('strictness', () => {
  test.each([
    ['badChecksum', 'F0 41 10 00 40 12 04 22 00 10 01 00 F7'],
    ['misaligned', formatDataSet('04 22 00 07 00')],
    ['misaligned', formatDataSet('04 22 00 06 00')],
    ['misaligned', formatDataRequest('04 22 00 07 00 00 00 01')],
    ['outOfRange', formatDataSet('04 22 00 06 00 3D')],
    ['outOfRange', formatDataSet('04 22 00 0F 01 02')],
    ['outOfRange', formatDataSet('04 22 00 66 00 3D')],
    ['outOfRange', formatDataSet('02 08 00 18 00 00 00 00 00 00 00 01')],
    ['reservedByte', formatDataSet('04 22 00 08 00 01 00')],
    ['readOnly', formatDataSet('04 50 00 04 00 01')],
    ['hazard', formatDataSet('02 00 00 00 01')],
    ['malformed', 'F0 41 10 00 40 12 04 22 00 10 01'],
    ['ignored', 'F0 41 11 00 40 12 04 22 00 10 01 49 F7'],
    ['ignored', formatDataSet('04 22 00 10 01', '61')],
  ])('counts as %s and drops %s', (outcome, hex) => {
    const {simulator, send} = openSimulator();
    const snapshot = simulator.takeSnapshot();
    expect(send(hex)).toEqual([]);
    expect(simulator.counters).toMatchObject({[outcome]: 1, accepted: 0});
    expect(simulator.diffSnapshot(snapshot)).toEqual({});
  });

  // A 13-byte message takes 4.16 ms on the wire.
  test.each([
    [28, 'intervalViolation'],
    [30, 'accepted'],
  ])('a message sent %i ms after another is %s', (delayMs, outcome) => {
    const {simulator, capture, send, getOutcome} = openSimulator();
    capture(() => simulator.send(parseHex(MUTE_ON)), delayMs);
    send(MUTE_OFF);
    expect(getOutcome()).toBe(outcome);
  });

  test('one DT1 writes adjacent parameters', () => {
    const {simulator, send} = openSimulator();
    const snapshot = simulator.takeSnapshot();
    send(formatDataSet('04 22 00 0F 01 01'));
    expect(simulator.diffSnapshot(snapshot)).toEqual({
      'track.3.solo': {before: 0, after: 1},
      'track.3.mute': {before: 0, after: 1},
    });
  });
});

describe('replies', () => {
  test('a reply arrives after the wire time of the request and the reply', () => {
    const {simulator, capture} = openSimulator();
    expect(capture(() => simulator.send(parseHex(READ_INPUT)), 57)).toEqual([]);
    expect(capture(() => {}, 3)).toHaveLength(1);
  });

  test('reserved bytes read as zero', () => {
    const request = formatDataRequest('04 00 00 08 00 00 00 06');
    expect(openSimulator().send(request)).toEqual([
      formatDataSet('04 00 00 08 00 00 00 00 00 40'),
    ]);
  });

  test('a long reply is split at 256 bytes', () => {
    const replies = openSimulator().send(
      formatDataRequest('02 0A 00 00 00 00 02 2C'),
    );
    expect(replies.map(hex => parseHex(hex).length - 12)).toEqual([256, 44]);
  });

  test('meters keep flowing during a long reply', () => {
    const {simulator, capture} = openSimulator();
    simulator.setValue('system', 1, 'meter_display_section', 3);
    const request = parseHex(formatDataRequest('02 0A 00 00 00 00 0F 50'));
    const output = capture(() => simulator.send(request), 500);
    const statuses = output.slice(0, 6).map(hex => hex.slice(0, 2));
    expect(statuses).toEqual(['F0', 'AF', 'F0', 'AF', 'F0', 'AF']);
  });

  test('a write is not echoed', () => {
    expect(openSimulator().send(MUTE_ON)).toEqual([]);
  });

  test('with an echo delay, a write comes back after it', () => {
    const {send, capture} = openSimulator({echoDelayMs: 500});
    expect(send(MUTE_ON)).toEqual([]);
    expect(capture(() => {}, 400)).toEqual([MUTE_ON]);
  });

  test('a panel move is transmitted as DT1', () => {
    const {panel, capture} = openSimulator();
    expect(capture(() => panel.setValue('track', 3, 'mute', 1))).toEqual([
      MUTE_ON,
    ]);
  });
});

describe('settings', () => {
  test('a factory-set console is silent until SysEx Tx is switched on', () => {
    const {send} = openSimulator({hasFactorySettings: true});
    expect(send(IDENTITY_REQUEST)).toEqual([]);
    expect(
      send('F0 41 7F 00 40 12 02 04 00 05 01 74 F7', IDENTITY_REQUEST),
    ).toHaveLength(1);
  });

  test('with the jack set to Thru, only the input comes back', () => {
    const {simulator, send} = openSimulator();
    simulator.setValue('midi', 1, 'out_thru', 1);
    expect(send(READ_INPUT)).toEqual([READ_INPUT]);
  });

  test.each([
    ['sysex_rx_switch', 0, MUTE_ON],
    ['mixer_control_type', 0, MUTE_ON],
    ['device_id', 3, MUTE_ON],
    ['mmc_mode', 1, 'F0 7F 10 06 03 F7'],
    ['scene_program_change_rx', 0, 'CF 00'],
    ['effect_program_change_rx', 0, 'C0 03'],
  ])('with %s = %i the console ignores %s', (name, value, hex) => {
    const {simulator, panel, send, getOutcome} = openSimulator();
    panel.storeScene(0);
    simulator.setValue('midi', 1, name, value);
    send(hex);
    expect(getOutcome()).toBe('ignored');
  });

  test('another song has another creation time', () => {
    const {simulator, panel} = openSimulator();
    const snapshot = simulator.takeSnapshot(['project']);
    panel.loadSong();
    expect(Object.keys(simulator.diffSnapshot(snapshot))).toContain(
      'project.1.created_at',
    );
  });
});

describe('faults', () => {
  test('dropNext loses only the first message that matches', () => {
    const {simulator, send} = openSimulator();
    simulator.dropNext(({hex}) => hex === MUTE_ON);
    send(MUTE_OFF, MUTE_ON, MUTE_ON);
    expect(simulator.log.map(({outcome}) => outcome)).toEqual([
      'accepted',
      'lost',
      'accepted',
    ]);
  });

  test('the seed decides which messages are lost or corrupted', () => {
    const getOutput = seed =>
      openSimulator({seed, lossRate: 0.2, corruptionRate: 0.2}).send(
        ...Array(20).fill(READ_INPUT),
      );
    expect(getOutput(7)).toEqual(getOutput(7));
    expect(getOutput(7)).not.toEqual(getOutput(8));
  });

  test('an unplugged interface reports it and cannot be opened', async () => {
    const {simulator} = openSimulator();
    const handleDetach = jest.fn();
    simulator.onDetach(handleDetach);
    simulator.unplug();
    expect(handleDetach).toHaveBeenCalledTimes(1);
    await expect(simulator.open()).rejects.toThrow('unplugged');
  });

  test('a console that is switched off does not answer', () => {
    const {panel, send} = openSimulator();
    panel.powerOff();
    expect(send(IDENTITY_REQUEST)).toEqual([]);
  });
});

describe('capture replay', () => {
  const report = {
    format: 'longthrow-console-check',
    version: 1,
    capture: [
      {timeMs: 10, direction: 'toConsole', bytes: IDENTITY_REQUEST},
      {timeMs: 40, direction: 'fromConsole', bytes: 'F0 41 10 00'},
      {timeMs: 900, direction: 'fromConsole', bytes: MUTE_ON},
    ],
  };

  test("repeats the console's bytes, damaged ones too", async () => {
    const {simulator, output} = openSimulator();
    simulator.replayCapture(report);
    await jest.advanceTimersByTimeAsync(1000);
    expect(output).toEqual(['F0 41 10 00', MUTE_ON]);
    expect(simulator.getValue('track', 3, 'mute')).toBe(1);
  });

  test('refuses another kind of file', async () => {
    await expect(
      openSimulator().simulator.replayCapture({format: 'other'}),
    ).rejects.toThrow('expected longthrow-console-check');
  });
});
