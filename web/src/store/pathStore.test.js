import {
  applyState,
  getValue,
  holdLocalValue,
  releaseLocalValue,
  subscribeToPath,
} from './pathStore';

beforeEach(() => applyState({isSnapshot: true, values: {first: 1, second: 2}}));

test('a patch notifies only the listeners of its paths', () => {
  const listeners = {first: jest.fn(), second: jest.fn()};
  Object.entries(listeners).forEach(([path, listener]) =>
    subscribeToPath(path, listener),
  );
  applyState({values: {first: 3}});

  expect(listeners.first).toHaveBeenCalledTimes(1);
  expect(listeners.second).not.toHaveBeenCalled();
});

test('a snapshot forgets the paths that it lacks', () => {
  applyState({isSnapshot: true, values: {first: 1}});
  expect(getValue('second')).toBeUndefined();
});

test('a removed path becomes unknown', () => {
  applyState({values: {}, removed: ['first']});
  expect(getValue('first')).toBeUndefined();
});

test("an earlier owner cannot release a later owner's value", () => {
  holdLocalValue('third', 5, 'earlier');
  holdLocalValue('third', 6, 'later');
  releaseLocalValue('third', 'earlier');
  expect(getValue('third')).toBe(6);
});
