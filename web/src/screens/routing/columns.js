// Which nodes the console has, and where each stands in the diagram.

import {findParameter} from '../../hooks/useProfile';
import {listChannelIds} from '../../utils/channels';
import {listNumbers} from '../../utils/numbers';

const ANALOG_PAIR_COUNT = 8;
const RBUS_PAIR_COUNT = 4;
const RBUS_PORTS = ['rbus1', 'rbus2'];
const NAMED_OUTPUTS = [
  'monitor',
  'phones1',
  'phones2',
  'auxA',
  'auxB',
  'coaxial',
  'optical',
];

const listIds = (prefix, count) =>
  listNumbers(count).map(number => `${prefix}${number}`);

const toSingleRows = nodeIds => nodeIds.map(nodeId => [nodeId]);

const toPairRows = nodeIds =>
  listNumbers(Math.ceil(nodeIds.length / 2)).map(number =>
    nodeIds.slice(2 * number - 2, 2 * number),
  );

const listRbusRows = formatPrefix =>
  RBUS_PORTS.flatMap(port =>
    toPairRows(listIds(formatPrefix(port), RBUS_PAIR_COUNT)),
  );

/**
 * Returns the columns from left to right, each `{id, rows}`; a row holds one
 * node id or a pair. `outputMode` is the node that stands for a console mode, or ''.
 */
export default function listColumns(profile, effectCount, outputMode) {
  const hasJacks = findParameter(profile, 'inputs.1.source');
  const hasOutputs = findParameter(profile, 'outputs.monitor.source');
  const jackRows = [
    ...toSingleRows(listIds('analog.', ANALOG_PAIR_COUNT)),
    ...listRbusRows(port => `${port}.`),
  ];
  const effectIds = listChannelIds(profile, 'fxReturns').slice(0, effectCount);
  const busRows = [
    ['master'],
    ...toPairRows(listChannelIds(profile, 'aux')),
    ...toPairRows(listIds('dirs.', profile.counts.dirs)),
    ...toSingleRows(
      hasOutputs ? ['recordBus', outputMode].filter(Boolean) : [],
    ),
  ];
  const outputRows = [
    ...toSingleRows(NAMED_OUTPUTS.map(name => `outputs.${name}`)),
    ...listRbusRows(port => `outputs.${port}Pair`),
  ];
  return [
    {id: 'sources', rows: hasJacks ? jackRows : []},
    {id: 'inputs', rows: toPairRows(listChannelIds(profile, 'inputs'))},
    {id: 'tracks', rows: toPairRows(listChannelIds(profile, 'tracks'))},
    {id: 'effects', rows: toSingleRows(effectIds)},
    {id: 'buses', rows: busRows},
    {id: 'outputs', rows: hasOutputs ? outputRows : []},
  ].filter(column => column.rows.length > 0);
}
