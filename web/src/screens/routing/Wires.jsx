import {memo} from 'react';
import classNames from '../../utils/classNames';
import styles from './Diagram.module.css';
import {formatWire} from './layout';

const getEdgeKey = edge => `${edge.path} ${edge.sourceId}`;

/** Draws the edges, and those of `trace` on top. AUX sends are many, so they show only in a trace. */
function Wires({graph, layout, trace}) {
  return (
    <svg
      aria-hidden
      className={styles.wires}
      width={layout.width}
      height={layout.height}>
      <marker
        id="routing-arrow"
        markerUnits="userSpaceOnUse"
        markerWidth={8}
        markerHeight={8}
        refX={7}
        refY={4}
        orient="auto">
        <path d="M0,0L8,4L0,8Z" className={styles.arrow} />
      </marker>
      <g className={trace && styles.faded}>
        {graph.edges
          .filter(edge => edge.kind !== 'send')
          .map(edge => (
            <path
              key={getEdgeKey(edge)}
              d={formatWire(layout, edge)}
              stroke={graph.nodes[getColourNodeId(edge)].colour}
              className={classNames(styles.wire, styles[edge.kind])}
            />
          ))}
      </g>
      {[...(trace?.edges ?? [])].map(edge => (
        <path
          key={getEdgeKey(edge)}
          d={formatWire(layout, edge)}
          markerEnd="url(#routing-arrow)"
          className={classNames(styles.wire, styles[edge.kind], styles.traced)}
        />
      ))}
    </svg>
  );
}

/** A jack has no colour, so its wire takes its input's. */
function getColourNodeId({sourceId, destinationId, kind}) {
  return kind === 'patch' && destinationId.startsWith('inputs.')
    ? destinationId
    : sourceId;
}

export default memo(Wires);
