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

/**
 * Draws the edges, and those of `trace` on top. Wires into buses are many, so they are
 * weak unless they touch `selectedId`, and AUX sends show only in a trace.
 */
function Wires({graph, layout, trace, selectedId}) {
  const tracedEdges = [...(trace?.edges ?? [])];
  const isProminent = edge =>
    !isIntoBus(edge) ||
    [edge.sourceId, edge.destinationId].includes(selectedId);

  const renderWires = (edges, markerEnd) =>
    edges.map(edge => (
      <path
        key={`${edge.path} ${edge.sourceId}`}
        d={formatWire(layout, edge)}
        stroke={graph.nodes[getColourNodeId(edge)].colour}
        markerEnd={markerEnd}
        className={classNames(styles.wire, styles[edge.kind])}
      />
    ));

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
        {renderWires(graph.edges.filter(edge => edge.kind === 'mix'))}
      </g>
      <g className={trace ? styles.faint : styles.strong}>
        {renderWires(graph.edges.filter(edge => !isIntoBus(edge)))}
      </g>
      <g className={classNames(styles.traced, styles.weak)}>
        {renderWires(tracedEdges.filter(edge => !isProminent(edge)))}
      </g>
      <g className={styles.traced}>
        {renderWires(tracedEdges.filter(isProminent), `url(#${ARROW_ID})`)}
      </g>
    </svg>
  );
}

export default memo(Wires);
