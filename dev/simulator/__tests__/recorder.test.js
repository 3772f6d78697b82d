const {encodings, formatHex, parseHex} = require('../codec');
const {
  TIME_CODE_FORMATS,
  decodeTimeCode,
  encodeTimeCode,
} = require('../timeCode');
const {formatDataSet, openSimulator} = require('./connection');

/** Returns `hr mn sc fr` of the first eight quarter frames in `output`. */
function readTimeCode(output) {
  const nibbles = output
    .filter(hex => hex.startsWith('F1'))
    .map(hex => parseHex(hex)[1] & 0xf);
  return formatHex(
    [6, 4, 2, 0].map(index => nibbles[index] | (nibbles[index + 1] << 4)),
  );
}

function setRegion(simulator, switchName, secondsByName) {
  Object.entries(secondsByName).forEach(([name, seconds]) =>
    simulator.setValue(
      'punch_loop',
      1,
      name,
      simulator.convertToBlocks(seconds),
    ),
  );
  simulator.setValue('punch_loop', 1, switchName, 1);
}

describe('time code', () => {
  test.each([
    ['24', '00 01 01 00'],
    ['25', '20 01 01 01'],
    ['29D', '40 01 01 02'],
    ['29N', '60 01 01 00'],
    ['30', '60 01 01 00'],
  ])(
    'at %s frames a second, playback from 61 s starts with %s',
    (frameRate, expected) => {
      const {simulator, panel, capture} = openSimulator({frameRate});
      simulator.device.transport.locate(60.999);
      expect(readTimeCode(capture(() => panel.play()))).toBe(expected);
    },
  );

  test.each([
    [1799, '40 00 3B 1D'],
    [1800, '40 01 00 02'],
    [17982, '40 0A 00 00'],
  ])('drop-frame labels frame %i as %s', (frameCount, hex) => {
    const format = TIME_CODE_FORMATS[2];
    expect(formatHex(encodeTimeCode(frameCount, format))).toBe(hex);
    expect(
      decodeTimeCode([...parseHex(hex), 0], format) * format.frameRate,
    ).toBeCloseTo(frameCount);
  });

  test('includes the sync offset', () => {
    const {simulator, panel, capture} = openSimulator();
    simulator.setValue(
      'sync',
      1,
      'sync_offset_time',
      simulator.convertToBlocks(3600),
    );
    expect(readTimeCode(capture(() => panel.play()))).toBe('61 00 00 00');
  });

  test('runs at four quarter frames a frame', () => {
    const {panel, capture} = openSimulator({frameRate: '25'});
    capture(() => panel.play());
    expect(capture(() => {}, 2000)).toHaveLength(200);
  });

  test('is not sent while the generator is off', () => {
    const {simulator, panel, capture} = openSimulator();
    simulator.setValue('sync', 1, 'midi_out_sync_generator', 0);
    expect(capture(() => panel.play())).toEqual(['F0 7F 7F 06 03 F7']);
  });
});

describe('transport', () => {
  test('a loop returns to its start', () => {
    const {simulator, panel, capture} = openSimulator();
    setRegion(simulator, 'loop_switch', {loop_from: 1, loop_to: 3});
    capture(() => panel.play(), 3500);
    expect(simulator.getTransport().seconds).toBeCloseTo(1.5, 1);
  });

  test('a take lists the armed tracks and their V-Tracks', () => {
    const {simulator, panel, capture} = openSimulator();
    simulator.setValue('track', 8, 'track_status', 2);
    simulator.setValue('track', 8, 'v_track_select', 3);
    capture(() => panel.record(), 2000);
    panel.stop();
    expect(simulator.getTakes()).toEqual([
      {
        tracks: [{track: 8, vTrack: 4}],
        startSeconds: 0,
        endSeconds: expect.closeTo(2),
      },
    ]);
  });

  test('auto punch records only its region, and playback continues', () => {
    const {simulator, panel, capture} = openSimulator();
    simulator.setValue('track', 1, 'track_status', 2);
    setRegion(simulator, 'auto_punch_switch', {
      auto_punch_in: 1,
      auto_punch_out: 2,
    });
    capture(() => panel.record(), 3000);
    expect(simulator.getTakes()).toMatchObject([
      {startSeconds: expect.closeTo(1, 1), endSeconds: expect.closeTo(2, 1)},
    ]);
    expect(simulator.getTransport().state).toBe('playing');
  });

  test('REC on the panel transmits record strobe, then record exit', () => {
    const {panel, capture} = openSimulator();
    expect(capture(() => panel.record())).toContain('F0 7F 7F 06 06 F7');
    expect(capture(() => panel.record())).toContain('F0 7F 7F 06 07 F7');
  });

  test('MMC move stores the current time in a locator', () => {
    const {simulator, panel, send} = openSimulator();
    panel.locate(60);
    send('F0 7F 10 06 4C 02 09 01 F7');
    expect(simulator.getValue('locator', 2, 'locator_time')).toBe(165375);
  });

  test('a scene recall is ignored during a recording', () => {
    const {panel, send, getOutcome} = openSimulator();
    panel.storeScene(0);
    panel.record();
    send('CF 00');
    expect(getOutcome()).toBe('ignored');
  });

  test('a scene recall leaves a masked strip alone', () => {
    const {simulator, panel} = openSimulator();
    const snapshot = simulator.takeSnapshot();
    panel.storeScene(0);
    simulator.setValue('scene_mask', 2, 'track', 1);
    [1, 2].forEach(number => simulator.setValue('track', number, 'mute', 1));
    panel.recallScene(0);
    expect(Object.keys(simulator.diffSnapshot(snapshot))).toEqual([
      'track.2.mute',
    ]);
  });
});

describe('markers', () => {
  const formatArgument = value =>
    formatDataSet(`02 09 00 00 ${formatHex(encodings.nibble32.encode(value))}`);
  const formatName = name =>
    formatDataSet(`02 09 00 08 ${formatHex(encodings.ascii12.encode(name))}`);
  const formatCommand = command => formatDataSet(`02 09 01 00 0${command}`);

  function openWithMarkers() {
    const connection = openSimulator({sampleRate: 48000});
    connection.panel.addMarker(2, 'Verse');
    connection.panel.addMarker(1, 'Intro');
    const getNames = () =>
      connection.simulator.getMarkers().map(({name}) => name);
    return {...connection, getNames};
  }

  test('read all replies with the count, then each time in order', () => {
    const {send} = openWithMarkers();
    expect(send(formatArgument(1000), formatCommand(0))).toEqual(
      [2, 3000, 6000].map(formatArgument),
    );
  });

  test('write adds a marker in time order', () => {
    const {send, getNames} = openWithMarkers();
    send(formatArgument(4500), formatCommand(1));
    expect(getNames()).toEqual(['Intro', '', 'Verse']);
  });

  test('clear deletes the marker at the time', () => {
    const {send, getNames} = openWithMarkers();
    send(formatArgument(3000), formatCommand(2));
    expect(getNames()).toEqual(['Verse']);
  });

  test('clearing all markers counts as a hazard', () => {
    const {send, getOutcome} = openWithMarkers();
    send(formatArgument(0xffffffff), formatCommand(2));
    expect(getOutcome()).toBe('hazard');
  });

  test('read name replies with the count, then the name', () => {
    const {send} = openWithMarkers();
    expect(send(formatArgument(1), formatCommand(3))).toEqual([
      formatArgument(2),
      formatName('Verse'),
    ]);
  });

  test('write name renames the numbered marker', () => {
    const {send, getNames} = openWithMarkers();
    send(formatArgument(0), formatName('Count-in'), formatCommand(4));
    expect(getNames()).toEqual(['Count-in', 'Verse']);
  });
});
