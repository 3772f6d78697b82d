// The connections between nodes, read from the bridge's state.

import {findParameter} from '../../hooks/useProfile';
import {getValue} from '../../store/pathStore';
import {listNumbers} from '../../utils/numbers';

export const OFF = 'off';
/** Surround mode may give these output sources to its own buses. */
const SURROUND_SOURCES = ['auxPairs.2', 'auxPairs.3', 'auxPairs.4'];
const PAIR_SECTIONS = {auxPairs: 'aux', dirPairs: 'dirs'};
const MONITOR_ID = 'outputs.monitor';

const isPatched = value => Boolean(value) && value !== OFF;

/** Returns 'trackDirect' or 'surround' while that mode changes the outputs, else ''. */
export function getOutputMode() {
  return (
    ['trackDirect', 'surround'].find(mode => getValue(`outputs.${mode}`)) ?? ''
  );
}

/** Returns the nodes that a source stands for: both buses of a pair, else one. */
export function listSourceNodeIds(sourceId) {
  const [section, number] = sourceId.split('.');
  const busSection = PAIR_SECTIONS[section];
  if (busSection) {
    return [`${busSection}.${2 * number - 1}`, `${busSection}.${2 * number}`];
  }
  return [sourceId === 'monitor' ? MONITOR_ID : sourceId];
}

/** Returns the source that reaches `nodeId` when its `source` parameter holds `sourceId`. */
export function resolveSource(nodeId, sourceId) {
  const isJackOutput = nodeId.startsWith('outputs.') && nodeId !== MONITOR_ID;
  const mode = isJackOutput ? getOutputMode() : '';
  const isReplaced =
    mode === 'trackDirect' ||
    (mode === 'surround' && SURROUND_SOURCES.includes(sourceId));
  return isReplaced ? mode : sourceId;
}

/** Returns the value that unpatches `path`, or undefined where a source is required. */
export function getUnpatchedValue(profile, path) {
  const parameter = findParameter(profile, path);
  return parameter?.kind === 'switch'
    ? false
    : parameter?.choices?.find(choice => choice === OFF);
}

/** Lists the routing paths that the console has under `nodeId`. */
export function listPatchPaths(profile, nodeId) {
  const listFields = (field, count) =>
    listNumbers(count).map(number => `${field}.${number}`);
  return [
    'source',
    'recordTrack',
    'mainSend',
    ...listFields('dirSends', profile.counts.dirs),
    ...listFields('inserts', profile.sections.fxReturns),
  ]
    .map(field => `${nodeId}.${field}`)
    .filter(path => findParameter(profile, path));
}

/** Splits `inputs.1.inserts.2` into `{nodeId: 'inputs.1', field: 'inserts', number: '2'}`. */
export function parsePatchPath(path) {
  const [, nodeId, field, number] = /^(.+)\.([a-z]+)(?:\.(\d+))?$/i.exec(path);
  return {nodeId, field, number};
}

function listPathEdges(path) {
  const value = getValue(path);
  if (!isPatched(value)) {
    return [];
  }
  const {nodeId, field, number} = parsePatchPath(path);
  const createEdge = (kind, sourceId, destinationId) => ({
    kind,
    sourceId,
    destinationId,
    path,
  });
  switch (field) {
    case 'source':
      return listSourceNodeIds(resolveSource(nodeId, value)).map(sourceId =>
        createEdge('patch', sourceId, nodeId),
      );
    case 'recordTrack':
      return [createEdge('patch', nodeId, value)];
    case 'mainSend':
      return [createEdge('mix', nodeId, 'master')];
    case 'dirSends':
      return [createEdge('mix', nodeId, `dirs.${number}`)];
    default:
      return [createEdge('insert', `fxReturns.${number}`, nodeId)];
  }
}

function listSendEdges(profile, nodeId) {
  return listNumbers(profile.sections.aux)
    .filter(
      bus =>
        getValue(`${nodeId}.sendOn.${bus}`) &&
        getValue(`${nodeId}.sends.${bus}`) > 0,
    )
    .map(bus => ({
      kind: 'send',
      sourceId: nodeId,
      destinationId: `aux.${bus}`,
      path: `${nodeId}.sends.${bus}`,
    }));
}

/**
 * Returns `{kind, sourceId, destinationId, path}` for each connection among `nodeIds`.
 * `kind` is 'patch', 'mix' (into Master or a DIR path), 'send' (into an AUX bus) or 'insert'.
 */
export function listEdges(profile, nodeIds) {
  const existingIds = new Set(nodeIds);
  return nodeIds
    .flatMap(nodeId => [
      ...listPatchPaths(profile, nodeId).flatMap(listPathEdges),
      ...listSendEdges(profile, nodeId),
    ])
    .filter(
      edge =>
        existingIds.has(edge.sourceId) && existingIds.has(edge.destinationId),
    );
}
