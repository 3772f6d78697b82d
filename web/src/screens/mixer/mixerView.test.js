import {resolveView, toMixerUrl} from './mixerView';

const profile = {
  sections: {inputs: 10, tracks: 16, fxReturns: 0},
  parameters: {'inputs.*.sends.1': {}, 'inputs.*.sends.2': {}},
};

test.each([
  [{}, '/mixer/inputs/1'],
  [{section: 'tracks', page: '9'}, '/mixer/tracks/2'],
  [{section: 'fxReturns', page: 'text'}, '/mixer/inputs/1'],
  [{section: 'inputs', bus: '2'}, '/mixer/inputs/1?bus=2'],
  [{section: 'inputs', bus: '5'}, '/mixer/inputs/1'],
  [{section: 'dcas', bus: '1'}, '/mixer/dcas/1'],
])('%j resolves to %s', (requested, expected) => {
  expect(toMixerUrl(resolveView(profile, requested))).toBe(expected);
});

test('the last page holds the remaining channels', () => {
  expect(resolveView(profile, {}).pages[1]).toEqual(['inputs.9', 'inputs.10']);
});
