import fc from 'fast-check';
import {decodePackets, encodePackets} from '../../services/usbMidiPackets';

const parseHex = text =>
  Uint8Array.from(Buffer.from(text.replaceAll(' ', ''), 'hex'));

describe.each([
  ['a control change', 'B0 07 64', '0BB00764'],
  ['a program change', 'C2 05', '0CC20500'],
  ['a meter level', 'AF 01 10', '0AAF0110'],
  ['a time code quarter frame', 'F1 23', '02F12300'],
  ['a song position', 'F2 01 02', '03F20102'],
  ['a tune request', 'F6', '05F60000'],
  ['a system reset', 'FF', '0FFF0000'],
  ['a SysEx that ends with 1 byte', 'F0 41 10 F7', '04F04110 05F70000'],
  ['a SysEx that ends with 2 bytes', 'F0 41 10 00 F7', '04F04110 0600F700'],
  ['a SysEx that ends with 3 bytes', 'F0 7E 7F 06 01 F7', '04F07E7F 070601F7'],
  ['two messages', 'B0 00 01 C0 02', '0BB00001 0CC00200'],
])('%s', (_name, bytes, packets) => {
  test('is encoded as its packets', () => {
    expect(encodePackets(parseHex(bytes))).toEqual(parseHex(packets));
  });

  test('is decoded from its packets', () => {
    expect(decodePackets(parseHex(packets))).toEqual(parseHex(bytes));
  });
});

test.each([
  ['F0 41 10', 'incomplete message at offset 0'],
  ['C0 01 F0 41', 'incomplete message at offset 2'],
  ['B0 07', 'incomplete message at offset 0'],
  ['B0 07 64 07 65', 'no status byte at offset 3'],
])('encoding %s fails with "%s"', (bytes, message) => {
  expect(() => encodePackets(parseHex(bytes))).toThrow(message);
});

test.each([
  ['zero padding', '0CC00100 00000000'],
  ['another cable', '1BB00764 0CC00100'],
  ['a trailing partial packet', '0CC00100 0BB0'],
])('decoding skips %s', (_name, packets) => {
  expect(decodePackets(parseHex(packets))).toEqual(parseHex('C0 01'));
});

test('any SysEx message survives encoding and decoding', () => {
  const dataBytes = fc.uint8Array({max: 0x7f, maxLength: 300, size: 'max'});
  fc.assert(
    fc.property(dataBytes, data => {
      const message = Uint8Array.of(0xf0, ...data, 0xf7);
      expect(decodePackets(encodePackets(message))).toEqual(message);
    }),
    {seed: 1},
  );
});
