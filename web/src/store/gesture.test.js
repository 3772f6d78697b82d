import {beginGesture} from './gesture';
import {applyState, getValue} from './pathStore';
import {emitEvent} from './session';
import useNoticeStore from './useNoticeStore';
import useSessionStore from './useSessionStore';

jest.mock('./session', () => ({emitEvent: jest.fn()}));
jest.useFakeTimers();

const PATH = 'inputs.1.fader';
let sets;

const listSentValues = () => sets.map(set => set.v);

async function acknowledgeAll(result = {}) {
  sets.forEach(set => set.acknowledge(result));
  await jest.advanceTimersByTimeAsync(100);
}

function dragTo(...values) {
  const gesture = beginGesture();
  values.forEach(value => gesture.set(PATH, value));
  return gesture;
}

beforeEach(() => {
  sets = [];
  emitEvent.mockImplementation(
    (_, payload) =>
      new Promise(acknowledge => sets.push({...payload, acknowledge})),
  );
  useSessionStore.setState({isOnline: true});
  applyState({isSnapshot: true, values: {[PATH]: 20}});
});

afterEach(() => useSessionStore.setState({isOnline: false}));

test('a second of moves is sent at most 60 times and ends with the last', () => {
  const gesture = beginGesture();
  for (let value = 1; value <= 1000; value++) {
    gesture.set(PATH, value);
    jest.advanceTimersByTime(1);
  }
  expect(sets.length).toBeLessThanOrEqual(60);
  gesture.end();
  jest.runOnlyPendingTimers();

  expect(listSentValues().pop()).toBe(1000);
});

test('the sets of a gesture share an id that the next gesture lacks', () => {
  dragTo(21, 22).end();
  jest.runOnlyPendingTimers();
  dragTo(23).end();

  expect(sets[1].gesture).toBe(sets[0].gesture);
  expect(sets[2].gesture).not.toBe(sets[0].gesture);
});

test('remote values are ignored until release', async () => {
  const gesture = dragTo(30);
  applyState({values: {[PATH]: 25}});
  await acknowledgeAll();
  expect(getValue(PATH)).toBe(30);

  gesture.end();
  expect(getValue(PATH)).toBe(25);
});

test('the local value stays after release until it is acknowledged', async () => {
  dragTo(30).end();
  expect(getValue(PATH)).toBe(30);

  await acknowledgeAll();
  expect(getValue(PATH)).toBe(20);
});

test('a refusal restores the value, says why and ends the drag', async () => {
  const gesture = dragTo(30);
  await acknowledgeAll({error: 'forbidden'});
  gesture.set(PATH, 31);

  expect(getValue(PATH)).toBe(20);
  expect(listSentValues()).toEqual([30]);
  expect(useNoticeStore.getState().toast.message).toMatch('not allowed');
});

test('a drag that outlasts a reconnect sends nothing more', () => {
  const gesture = dragTo(30, 31);
  useSessionStore.setState({isOnline: false});
  useSessionStore.setState({isOnline: true});
  gesture.set(PATH, 32);
  jest.runOnlyPendingTimers();

  expect(listSentValues()).toEqual([30]);
});

test('a confirmed question resends the last value', async () => {
  dragTo(30, 31).end();
  await acknowledgeAll({error: 'confirmation_required'});
  useNoticeStore.getState().confirmation.answer(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(sets).toMatchObject([{v: 30}, {v: 31, isConfirmed: true}]);
});

test('a declined question restores the value and sends nothing more', async () => {
  dragTo(30, 31).end();
  await acknowledgeAll({error: 'confirmation_required'});
  useNoticeStore.getState().confirmation.answer(false);
  await jest.advanceTimersByTimeAsync(100);

  expect(listSentValues()).toEqual([30]);
  expect(getValue(PATH)).toBe(20);
});
