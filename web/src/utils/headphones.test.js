import {formatOutputs, listOfferedBuses} from './headphones';

function createBus(id, fields) {
  const outputs = [{id: 'auxA', side: 'left'}];
  return {id, outputs, musicianName: '', otherUse: '', ...fields};
}

function listOfferedIds(buses, name = 'Singer') {
  return listOfferedBuses(buses, name).map(bus => bus.id);
}

test('a bus that reaches no output is offered last', () => {
  expect(listOfferedIds([createBus(5, {outputs: []}), createBus(6)])).toEqual([
    6, 5,
  ]);
});

test('a taken, locked or effect bus is not offered', () => {
  const buses = [
    createBus(1, {otherUse: 'effect'}),
    createBus(5, {musicianName: 'Drums'}),
    createBus(6, {isLocked: true}),
  ];
  expect(listOfferedIds(buses)).toEqual([]);
});

test('an effect bus is offered to the musician to whom it is assigned', () => {
  const bus = createBus(1, {otherUse: 'effect', musicianName: 'singer'});
  expect(listOfferedIds([bus])).toEqual([1]);
});

test('each output is named with its side', () => {
  const outputs = [
    {id: 'phones2', side: 'right'},
    {id: 'rbus1Pair3', side: 'right'},
  ];
  expect(formatOutputs(outputs)).toBe('PHONES 2 right, R-BUS 1 5/6 right');
});
