import tracePath from './tracePath';

const EDGES = [
  ['patch', 'analog.1', 'inputs.1'],
  ['patch', 'analog.1', 'inputs.2'],
  ['patch', 'inputs.1', 'tracks.1'],
  ['mix', 'tracks.1', 'master'],
  ['mix', 'tracks.2', 'master'],
  ['insert', 'fxReturns.1', 'tracks.1'],
  ['mix', 'fxReturns.1', 'dirs.1'],
  ['patch', 'master', 'outputs.phones1'],
].map(([kind, sourceId, destinationId]) => ({kind, sourceId, destinationId}));

const listTracedIds = (edges, nodeId) =>
  [...tracePath(edges, nodeId).nodeIds].sort();

test('a path runs from the jack to the output, without what only shares a node', () => {
  expect(listTracedIds(EDGES, 'inputs.1')).toEqual([
    'analog.1',
    'fxReturns.1',
    'inputs.1',
    'master',
    'outputs.phones1',
    'tracks.1',
  ]);
});

test('an inserted effect reaches what its channel reaches', () => {
  expect(listTracedIds(EDGES, 'fxReturns.1')).toContain('outputs.phones1');
});

test('a loop that was patched on the console is followed once', () => {
  const loop = [
    {kind: 'patch', sourceId: 'tracks.1', destinationId: 'tracks.2'},
    {kind: 'patch', sourceId: 'tracks.2', destinationId: 'tracks.1'},
  ];

  expect(listTracedIds(loop, 'tracks.1')).toEqual(['tracks.1', 'tracks.2']);
});
