import listColumns from './columns';
import {computeLayout, findNeighbourId} from './layout';

const PROFILE = {
  sections: {inputs: 24, tracks: 24, fxReturns: 8, aux: 8},
  counts: {dirs: 8},
  parameters: {'inputs.*.source': {}, 'outputs.monitor.source': {}},
};
const COLUMNS = listColumns(PROFILE, 8, 'surround');
const WIDTHS = [374, 728, 924, 1080];
const DIRECTIONS = [
  [-1, 0],
  [1, 0],
  [0, -1],
  [0, 1],
];

test.each(WIDTHS)('every node is a 44 px touch target at width %d', width => {
  const boxes = Object.values(computeLayout(COLUMNS, width).boxes);

  const sides = boxes.flatMap(box => [box.width, box.height]);

  expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);
});

test.each(WIDTHS)('the arrow keys reach every node at width %d', width => {
  const layout = computeLayout(COLUMNS, width);

  const reachedIds = new Set(['analog.1']);
  for (const nodeId of reachedIds) {
    DIRECTIONS.forEach(direction =>
      reachedIds.add(findNeighbourId(layout, nodeId, direction) ?? nodeId),
    );
  }

  expect([...reachedIds].sort()).toEqual(Object.keys(layout.boxes).sort());
});

test('a portrait tablet needs no sideways scrolling', () => {
  expect(computeLayout(COLUMNS, 728).width).toBeLessThanOrEqual(728);
});
