import {memo} from 'react';
import classNames from '../../utils/classNames';
import styles from './Diagram.module.css';
import formatWire from './formatWire';

const ARROW_ID = 'routing-arrow';

const isIntoBus = edge => edge.kind === 'mix' || edge.kind === 'send';

/** A jack has no colour, so its wire takes its input's. */
function getColourNodeId({sourceId, destinationId, kind}) {
  return kind === 'patch' && destinationId.startsWith('inputs.')
    ? destinationId
    : sourceId;
}

function renderWire(layout, edge, colour) {
  return (
    <path
      key={`${edge.path} ${edge.sourceId}`}
      d={formatWire(layout, edge)}
      stroke={colour}
      className={classNames(styles.wire, styles[edge.kind])}
    />
  );
}

const PatchWires = memo(({graph, layout}) =>
  graph.edges
    .filter(edge => !isIntoBus(edge))
    .map(edge =>
      renderWire(layout, edge, graph.nodes[getColourNodeId(edge)].colour),
    ),
);

/** The `edges` of one `kind` as a single element, since there can be hundreds. */
const MergedWires = memo(({layout, edges, kind}) => (
  <path
    d={edges
      .filter(edge => edge.kind === kind)
      .map(edge => formatWire(layout, edge))
      .join('')}
    className={classNames(styles.wire, styles[kind])}
  />
));

/**
 * Draws the edges, and those of `trace` on top. Wires into buses are many, so they are
 * weak unless they touch `selectedId`, and AUX sends show only in a trace.
 */
function Wires({graph, layout, trace, selectedId}) {
  const tracedEdges = [...(trace?.edges ?? [])];
  const isProminent = edge =>
    !isIntoBus(edge) ||
    [edge.sourceId, edge.destinationId].includes(selectedId);
  const weakEdges = tracedEdges.filter(edge => !isProminent(edge));

  return (
    <svg
      aria-hidden
      className={styles.wires}
      width={layout.width}
      height={layout.height}>
      <marker
        id={ARROW_ID}
        markerUnits="userSpaceOnUse"
        markerWidth={7}
        markerHeight={7}
        refX={6}
        refY={3.5}
        orient="auto">
        <path d="M0,0L7,3.5L0,7Z" className={styles.arrow} />
      </marker>
      <g className={styles.faint}>
        <MergedWires layout={layout} edges={graph.edges} kind="mix" />
      </g>
      <g className={trace ? styles.faint : styles.strong}>
        <PatchWires graph={graph} layout={layout} />
      </g>
      <g className={classNames(styles.traced, styles.weak)}>
        <MergedWires layout={layout} edges={weakEdges} kind="mix" />
        <MergedWires layout={layout} edges={weakEdges} kind="send" />
      </g>
      <g className={styles.traced} markerEnd={`url(#${ARROW_ID})`}>
        {tracedEdges.filter(isProminent).map(edge => renderWire(layout, edge))}
      </g>
    </svg>
  );
}

export default memo(Wires);
