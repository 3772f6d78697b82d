import {computeOutput} from './transferCurve';
import listTransferPoints from './transferPoints';

const comp = {thresholdDb: -20, ratio: 4, gainDb: 3};
const exp = {thresholdDb: -40, ratio: 2};

function findPoint(stages, field) {
  return listTransferPoints(stages).find(point => point.field === field);
}

test.each([
  ['the compressor only adds gain below its threshold', {comp}, -30, -27],
  ['the compressor divides what exceeds its threshold', {comp}, 0, -12],
  ['the expander multiplies what is below its threshold', {exp}, -50, -60],
  ['the expander passes what is above its threshold', {exp}, -30, -30],
  ['both stages apply together', {comp, exp}, -50, -57],
])('%s', (_, stages, inputDb, expectedDb) => {
  expect(computeOutput(stages, inputDb)).toBe(expectedDb);
});

test("the compressor's ratio point follows the drag", () => {
  expect(findPoint({comp}, 'ratio').computeValue(0, 5)).toBe(2);
});

test('a drag past the horizontal is the infinite ratio', () => {
  expect(findPoint({comp}, 'ratio').computeValue(0, -30)).toBe(1000);
});

test("the expander's ratio rises as its point nears the threshold", () => {
  expect(findPoint({exp}, 'ratio').computeValue(4, 0)).toBe(4);
});

test('the gain point stops at +6 dB while auto gain is on', () => {
  const stages = {comp: {...comp, hasAutoGain: true}};
  expect(findPoint(stages, 'gainDb').computeValue(0, 20)).toBe(6);
});
