import {buildCurvePath, createEqAxes} from './eqCurve';

const AXES = createEqAxes({left: 0, top: 0, width: 300, height: 320});
const PEAK = {type: 'peak', freqHz: 1060, gainDb: 15, q: 16, isOn: true};

function findPeakDb(path) {
  const points = path.slice(1).split('L');
  return AXES.toGain(Math.min(...points.map(point => point.split(' ')[1])));
}

test('a narrow peak between two samples keeps its height', () => {
  expect(findPeakDb(buildCurvePath([PEAK], AXES, 10))).toBeCloseTo(15);
});

test('the gains of the bands add', () => {
  const filters = [PEAK, {...PEAK, gainDb: -5}];
  expect(findPeakDb(buildCurvePath(filters, AXES, 10))).toBeCloseTo(10);
});

test('a band that is off leaves the curve flat', () => {
  const filters = [{...PEAK, isOn: false}];
  expect(findPeakDb(buildCurvePath(filters, AXES, 10))).toBe(0);
});
