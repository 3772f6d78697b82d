import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useElementSize from '../../hooks/useElementSize';
import classNames from '../../utils/classNames';
import styles from './Diagram.module.css';
import DiagramNode from './DiagramNode';
import {computeLayout, findNeighbourId, HEADER_HEIGHT} from './layout';
import tracePath from './tracePath';
import Wires from './Wires';

const KEY_DIRECTIONS = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

const findElement = (container, nodeId) =>
  container.querySelector(`[data-node-id="${nodeId}"]`);

const getEventNodeId = event =>
  event.target.closest('[data-node-id]')?.dataset.nodeId;

/**
 * The nodes and wires of `graph`, with the path of `selectedId` highlighted and a plus
 * on the keys of `offers`. `onPress` gets a node's id, or undefined for the background.
 */
export default function Diagram({graph, selectedId, offers, onPress}) {
  const {t} = useTranslation('routing');
  const scrollerRef = useRef(null);
  const {width} = useElementSize(scrollerRef);
  const [focusedId, setFocusedId] = useState();
  const layout = useMemo(
    () => computeLayout(graph.columns, width),
    [graph.columns, width],
  );
  const trace = useMemo(
    () => selectedId && tracePath(graph.edges, selectedId),
    [graph.edges, selectedId],
  );
  const tabStopId = [focusedId, selectedId, graph.columns[0].rows[0][0]].find(
    nodeId => layout.boxes[nodeId],
  );

  useEffect(() => {
    findElement(scrollerRef.current, selectedId)?.scrollIntoView({
      block: 'nearest',
      inline: 'nearest',
    });
  }, [selectedId, width]);

  function moveFocus(event) {
    const direction = KEY_DIRECTIONS[event.key];
    if (direction) {
      event.preventDefault();
      const nextId = findNeighbourId(layout, getEventNodeId(event), direction);
      findElement(scrollerRef.current, nextId)?.focus();
    }
  }

  function getEmphasis(nodeId) {
    if (nodeId === selectedId) {
      return 'selected';
    }
    return trace && (trace.nodeIds.has(nodeId) ? 'onPath' : 'offPath');
  }

  return (
    <div ref={scrollerRef} className={styles.scroller}>
      <div
        role="group"
        aria-label={t('diagram.label')}
        className={styles.canvas}
        style={{width: layout.width, height: layout.height}}
        onClick={event => onPress(getEventNodeId(event))}
        onFocus={event => setFocusedId(getEventNodeId(event))}
        onKeyDown={moveFocus}>
        <div
          aria-hidden
          className={classNames(styles.header, 'caption')}
          style={{height: HEADER_HEIGHT}}>
          {layout.columns.map(column => (
            <span key={column.id} style={{left: column.left}}>
              {t(`columns.${column.id}`)}
            </span>
          ))}
        </div>
        <Wires
          graph={graph}
          layout={layout}
          trace={trace}
          selectedId={selectedId}
        />
        {layout.columns.map(column => (
          <div
            key={column.id}
            role="group"
            aria-label={t(`columns.${column.id}`)}>
            {column.rows.flat().map(nodeId => (
              <DiagramNode
                key={nodeId}
                nodeId={nodeId}
                node={graph.nodes[nodeId]}
                box={layout.boxes[nodeId]}
                emphasis={getEmphasis(nodeId)}
                offeredTo={
                  offers.has(nodeId) ? graph.nodes[selectedId].name : undefined
                }
                isTabStop={nodeId === tabStopId}
              />
            ))}
          </div>
        ))}
      </div>
    </div>
  );
}
