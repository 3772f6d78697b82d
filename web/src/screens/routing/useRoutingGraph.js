import {useLayoutEffect, useState} from 'react';
import {getValue, subscribeToPath} from '../../store/pathStore';
import {listNumbers} from '../../utils/numbers';
import listColumns from './columns';
import describeNode, {DIGITAL_INPUTS} from './describeNode';
import {getOutputMode, listEdges, listPatchPaths} from './edges';

const NODE_FIELDS = ['name', 'colour', 'musicianName', 'consoleLink'];

const listNodeIds = columns => columns.flatMap(column => column.rows.flat());

function listObservedPaths(profile) {
  const buses = listNumbers(profile.sections.aux);
  const effectCount = profile.sections.fxReturns;
  return [
    'fxCount',
    'outputs.surround',
    'outputs.trackDirect',
    ...DIGITAL_INPUTS.map(name => `digitalInputs.${name}`),
    ...listNumbers(effectCount).map(number => `effects.${number}.presetName`),
    ...listNodeIds(listColumns(profile, effectCount, '')).flatMap(nodeId => [
      ...listPatchPaths(profile, nodeId),
      ...NODE_FIELDS.map(field => `${nodeId}.${field}`),
      ...buses.map(bus => `${nodeId}.sendOn.${bus}`),
      ...buses.map(bus => `${nodeId}.sends.${bus}`),
    ]),
  ];
}

/** Calls `listener` when `path` changes; for a send, only when it leaves or reaches silence. */
function observePath(path, listener) {
  const readValue = () =>
    path.includes('.sends.') ? getValue(path) > 0 : getValue(path);
  let value = readValue();
  return subscribeToPath(path, () => {
    if (readValue() !== value) {
      value = readValue();
      listener();
    }
  });
}

function buildGraph(profile) {
  const outputMode = getOutputMode();
  const columns = listColumns(profile, getValue('fxCount'), outputMode);
  const nodeIds = listNodeIds(columns);
  const patchValues = nodeIds
    .flatMap(nodeId => listPatchPaths(profile, nodeId))
    .map(getValue);
  const nodes = nodeIds.map(nodeId => [
    nodeId,
    {...describeNode(nodeId), isLinked: getValue(`${nodeId}.consoleLink`)},
  ]);
  return {
    columns,
    nodes: Object.fromEntries(nodes),
    edges: listEdges(profile, nodeIds),
    outputMode,
    patchValues,
    isComplete: !patchValues.includes(undefined),
  };
}

/**
 * Returns the console's routing as `{columns, nodes, edges, outputMode, isComplete}`.
 * It is rebuilt at most once a frame, and keeps its identity while only levels move.
 */
export default function useRoutingGraph(profile) {
  const [graph, setGraph] = useState(() => buildGraph(profile));

  useLayoutEffect(() => {
    let frameId;
    function updateGraph() {
      const built = buildGraph(profile);
      frameId = undefined;
      setGraph(current =>
        JSON.stringify(current) === JSON.stringify(built) ? current : built,
      );
    }
    function scheduleUpdate() {
      frameId ??= requestAnimationFrame(updateGraph);
    }
    const unsubscribers = listObservedPaths(profile).map(path =>
      observePath(path, scheduleUpdate),
    );
    updateGraph();
    return () => {
      cancelAnimationFrame(frameId);
      unsubscribers.forEach(unsubscribe => unsubscribe());
    };
  }, [profile]);

  return graph;
}
