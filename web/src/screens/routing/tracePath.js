/** Returns the nodes and edges that are reachable from `startIds`, going from each edge's `near` end to its `far` end. */
function followEdges(edges, startIds, near, far) {
  const nodeIds = new Set(startIds);
  const followedEdges = [];
  // A Set's iterator also visits what the loop adds.
  for (const nodeId of nodeIds) {
    for (const edge of edges.filter(candidate => candidate[near] === nodeId)) {
      followedEdges.push(edge);
      nodeIds.add(edge[far]);
    }
  }
  return {nodeIds, followedEdges};
}

/**
 * Returns the sets `{nodeIds, edges}` of all that feeds `selectedId` and all that
 * it reaches. An inserted effect is a part of its channel, so the path ends there.
 */
export default function tracePath(edges, selectedId) {
  const inserts = edges.filter(edge => edge.kind === 'insert');
  const links = edges.filter(edge => edge.kind !== 'insert');
  const startIds = [
    selectedId,
    ...inserts
      .filter(edge => edge.sourceId === selectedId)
      .map(edge => edge.destinationId),
  ];
  const upstream = followEdges(links, startIds, 'destinationId', 'sourceId');
  const downstream = followEdges(links, startIds, 'sourceId', 'destinationId');
  const nodeIds = new Set([...upstream.nodeIds, ...downstream.nodeIds]);
  const pathInserts = inserts.filter(edge => nodeIds.has(edge.destinationId));
  pathInserts.forEach(edge => nodeIds.add(edge.sourceId));
  return {
    nodeIds,
    edges: new Set([
      ...upstream.followedEdges,
      ...downstream.followedEdges,
      ...pathInserts,
    ]),
  };
}
