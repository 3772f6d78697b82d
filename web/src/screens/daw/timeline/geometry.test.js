import {
  convertToTime,
  convertToX,
  getTile,
  layOutFlags,
  listTicks,
  moveRange,
  placeView,
  snapToMarker,
} from './geometry';

const view = {startSeconds: 60, pixelsPerSecond: 4, width: 800};
const range = {startSeconds: 10, endSeconds: 20};
const createMarkers = (...times) => times.map(seconds => ({seconds}));

test('zooming keeps the time under the pointer', () => {
  const zoomed = placeView(convertToTime(view, 300), 300, 16);

  expect(convertToX(zoomed, convertToTime(view, 300))).toBeCloseTo(300);
});

test('the view never starts before the song', () => {
  expect(placeView(1, 500, 4).startSeconds).toBe(0);
});

test('a tile covers every view of its screenful', () => {
  const tile = {startSeconds: 200, pixelsPerSecond: 4, width: 1600};

  expect(getTile({...view, startSeconds: 200})).toEqual(tile);
  expect(getTile({...view, startSeconds: 399})).toEqual(tile);
});

test('the ruler has round ticks at every scale', () => {
  expect(listTicks(view).times.slice(0, 3)).toEqual([30, 60, 90]);
  for (const pixelsPerSecond of [0, 1e6]) {
    const extreme = {...placeView(0, 0, pixelsPerSecond), width: 800};
    expect(listTicks(extreme).times.length).toBeLessThan(14);
  }
});

test('a flag that would overlap the previous one is left out', () => {
  expect(layOutFlags(createMarkers(0, 5, 15), 4)).toEqual([
    {seconds: 0, maxWidth: 57},
    {seconds: 15, maxWidth: 140},
  ]);
});

test('a time snaps only to a near marker', () => {
  const markers = createMarkers(10, 11.5);

  expect(snapToMarker(11, markers, 4)).toBe(11.5);
  expect(snapToMarker(14, markers, 4)).toBe(14);
});

test('an edge stops one second before the other', () => {
  expect(moveRange(range, 'start', 25).startSeconds).toBe(19);
  expect(moveRange(range, 'end', 0).endSeconds).toBe(11);
});

test('a moved region keeps its length at the start of the song', () => {
  expect(moveRange(range, 'move', -5)).toEqual({
    startSeconds: 0,
    endSeconds: 10,
  });
});
