const {decodeDigits, encodings, formatHex, parseHex} = require('../codec');
const {formatDataSet, openSimulator} = require('./connection');
const vectors = require('./vectors.json');

describe('VS-2480 vectors', () => {
  test.each(vectors.dataSets)(
    'DT1 sets %s %i %s to %i',
    (section, number, name, value, hex) => {
      const {simulator, send} = openSimulator();
      simulator.setValue('punch_loop', 1, 'loop_to', 1000000);
      send(hex);
      expect(simulator.getWrites()).toMatchObject([
        {section, number, name, value},
      ]);
    },
  );

  test.each(vectors.dataRequests)('RQ1 returns %i bytes: %s', (size, hex) => {
    const [reply] = openSimulator().send(hex).map(parseHex);
    expect(reply.slice(6, 10)).toEqual(parseHex(hex).slice(6, 10));
    expect(reply.slice(10, -2)).toHaveLength(size);
  });

  test.each(vectors.times)(
    '%s at %i Hz is %i blocks',
    (time, sampleRate, blockCount, hex) => {
      const [hours, minutes, seconds, frames] = time.split(':').map(Number);
      const {simulator} = openSimulator({sampleRate});
      const totalSeconds = hours * 3600 + minutes * 60 + seconds + frames / 30;
      expect(simulator.convertToBlocks(totalSeconds)).toBe(blockCount);
      expect(formatHex(encodings.nibble32.encode(blockCount))).toBe(hex);
    },
  );

  test.each([
    ['s14', -8192, '40 00'],
    ['s14', -1, '7F 7F'],
    ['s14', 0, '00 00'],
    ['s14', 8191, '3F 7F'],
    ['u14', 2356, '12 34'],
  ])('%s encodes %i as %s', (encoding, value, hex) => {
    expect(formatHex(encodings[encoding].encode(value))).toBe(hex);
    expect(encodings[encoding].decode(parseHex(hex))).toBe(value);
  });

  test.each([
    ['0A 03 09 0D', 41885],
    ['00 04 0E 0A', 1258],
  ])('the nibbles %s spell %i', (hex, value) => {
    expect(decodeDigits(parseHex(hex), 16)).toBe(value);
  });

  test.each(vectors.identityReplies)(
    '%s answers an identity request',
    (model, hex) => {
      expect(openSimulator({model}).send('F0 7E 7F 06 01 F7')).toEqual([hex]);
    },
  );

  test.each([
    [
      'vs-2480',
      'F0 41 10 00 40 12 02 09 00 00 0F 0F 0F 0F 0F 0F 0F 0F 7D F7',
      'F0 41 10 00 40 12 02 09 01 00 02 72 F7',
      'F0 41 10 00 40 12 02 09 00 00 00 00 00 00 00 00 00 00 75 F7',
    ],
    [
      'vs-2400cd',
      'F0 41 10 00 61 12 02 09 00 00 0F 0F 0F 0F 0F 0F 0F 0F 7D F7',
      'F0 41 10 00 61 12 02 09 01 00 02 72 F7',
      'F0 41 10 00 61 12 02 09 00 00 00 00 00 00 00 00 00 00 75 F7',
    ],
  ])(
    '%s deletes all markers and replies with a count of 0',
    (model, argument, command, reply) => {
      const {panel, send} = openSimulator({model});
      panel.addMarker(10);
      expect(send(argument, command)).toEqual([reply]);
    },
  );

  test.each([
    [0, 'F0 41 10 00 40 12 02 09 01 00 00 74 F7'],
    [1, 'F0 41 10 00 40 12 02 09 01 00 01 73 F7'],
    [3, 'F0 41 10 00 40 12 02 09 01 00 03 71 F7'],
    [4, 'F0 41 10 00 40 12 02 09 01 00 04 70 F7'],
  ])('marker command %i takes the argument before it', (command, hex) => {
    const {simulator, send} = openSimulator();
    send('F0 41 10 00 40 12 02 09 00 00 00 00 00 00 00 00 00 03 72 F7', hex);
    expect(simulator.getWrites().map(({value}) => value)).toEqual([3, command]);
  });

  test('the VS-2400CD writes a marker', () => {
    const {simulator, send} = openSimulator({model: 'vs-2400cd'});
    send('F0 41 10 00 61 12 02 09 01 00 01 73 F7');
    expect(simulator.getMarkers()).toHaveLength(1);
  });

  test('MMC plays and stops', () => {
    const {simulator, send} = openSimulator();
    send('F0 7F 10 06 03 F7');
    expect(simulator.getTransport().state).toBe('playing');
    send('F0 7F 10 06 01 F7');
    expect(simulator.getTransport().state).toBe('stopped');
  });

  test('MMC locates to 00:01:00:00', () => {
    const {simulator, send} = openSimulator();
    send('F0 7F 10 06 44 06 01 60 01 00 00 00 F7');
    expect(simulator.getTransport().seconds).toBe(60);
  });

  test('power-on transmits MMC reset', () => {
    const {panel, capture} = openSimulator();
    panel.powerOff();
    expect(capture(() => panel.powerOn())).toEqual(['F0 7F 7F 06 0D F7']);
  });

  test('Program Change on channel 16 recalls a scene, and nothing is transmitted', () => {
    const {simulator, panel, send} = openSimulator();
    panel.storeScene(5);
    simulator.setValue('track', 3, 'mute', 1);
    expect(send('CF 05')).toEqual([]);
    expect(simulator.getValue('track', 3, 'mute')).toBe(0);
  });

  test('bank and program load preset P139', () => {
    const {simulator, send} = openSimulator();
    send('B0 00 00 B0 20 01 C0 27');
    expect(simulator.getValue('effect', 1, 'patch_number')).toBe(139);
  });

  test('in C.C. mode the fader of track 3 is controller 39 in both directions', () => {
    const {simulator, panel, send, capture} = openSimulator();
    simulator.setValue('midi', 1, 'mixer_control_type', 1);
    send('B2 27 64');
    expect(simulator.getWrites()).toMatchObject([
      {number: 3, name: 'fader_level', value: 0},
    ]);
    expect(capture(() => panel.setValue('track', 3, 'fader_level', 0))).toEqual(
      ['B2 27 64'],
    );
  });

  test('a meter frame holds track 3 at -12 dB as note 2', () => {
    const {simulator, send} = openSimulator();
    simulator.setSignal('track', 3, {levelDb: -12, isSteady: true});
    const [frame] = send(formatDataSet('02 00 00 08 04'));
    expect(frame).toMatch(/^AF 00 7F 01 7F 02 0C /);
  });
});

describe('3-byte vectors', () => {
  test.each([
    ['vs-1880', 'marker_command', 1, 'F0 41 10 00 0E 12 03 01 04 01 77 F7'],
    [
      'vs-1880',
      'marker_time_or_number',
      3,
      'F0 41 10 00 0E 12 03 01 00 00 00 00 03 79 F7',
    ],
    ['vs-1880', 'marker_command', 0, 'F0 41 10 00 0E 12 03 01 04 00 78 F7'],
    [
      'vs-1880',
      'marker_time_or_number',
      268435455,
      'F0 41 10 00 0E 12 03 01 00 7F 7F 7F 7F 00 F7',
    ],
    ['vs-1680', 'marker_command', 2, 'F0 41 10 00 0E 12 03 01 04 02 76 F7'],
    [
      'vs-890',
      'marker_time_or_number',
      268435455,
      'F0 41 10 00 14 12 03 01 00 7F 7F 7F 7F 00 F7',
    ],
    ['vs-890', 'marker_command', 0, 'F0 41 10 00 14 12 03 01 04 00 78 F7'],
    ['vs-890', 'marker_command', 2, 'F0 41 10 00 14 12 03 01 04 02 76 F7'],
  ])('%s: DT1 sets %s to %i', (model, name, value, hex) => {
    const {simulator, send} = openSimulator({model, usesCompatibilityId: true});
    send(hex);
    expect(simulator.getWrites()).toMatchObject([{name, value}]);
  });

  test("the manual's misprinted checksum is refused", () => {
    const {send, getOutcome} = openSimulator({model: 'vs-1680'});
    send('F0 41 10 00 0E 12 03 01 04 02 74 F7');
    expect(getOutcome()).toBe('badChecksum');
  });

  test.each([
    ['rewind', ['F0 7F 7F 06 05 F7']],
    ['recording', ['F0 7F 7F 06 06 F7']],
    ['playing', ['F0 7F 7F 06 06 F7', 'F0 7F 7F 06 07 F7']],
    ['playing', ['F0 7F 7F 06 03 F7']],
    ['stopped', ['F0 7F 7F 06 0D F7']],
  ])('the transport is %s after %j', (state, messages) => {
    const {simulator, send, getOutcome} = openSimulator({model: 'vs-1680'});
    send(...messages);
    expect([getOutcome(), simulator.getTransport().state]).toEqual([
      'accepted',
      state,
    ]);
  });

  test('MMC locates to locator 1', () => {
    const {simulator, send} = openSimulator({model: 'vs-1680'});
    simulator.setValue('locator', 1, 'locator_time', 165375);
    send('F0 7F 7F 06 44 02 00 08 F7');
    expect(simulator.getTransport().seconds).toBe(60);
  });
});
