// The course of a wire between two nodes. Units are CSS pixels.

import {getSideX, ROW_GAP} from './layout';

/** How far from its row the lead of an inner node runs, and how far it overlaps the node. */
const LEAD_OFFSET = 2.5;
const LEAD_OVERLAP = 12;
const LOOP_REACH = 18;
const CORNER_RADIUS = 8;
/** Where in the gap between two columns the wires of one kind merge, as a fraction of its width. */
const TRUNK_POSITIONS = {send: 0.35, mix: 0.65, master: 0.3};

/** Returns the points from `box` to its column's `side`. The far node of a pair passes its neighbour. */
function listLeadPoints(layout, box, side) {
  const boxX = getSideX(box, side);
  const columnX = getSideX(layout.columns[box.columnIndex], side);
  if (boxX === columnX) {
    return [[boxX, box.top + box.height / 2]];
  }
  const x = boxX - side * LEAD_OVERLAP;
  const edgeY = side > 0 ? box.top : box.top + box.height;
  const laneY = edgeY - side * LEAD_OFFSET;
  return [
    [x, edgeY],
    [x, laneY],
    [columnX, laneY],
  ];
}

function formatCurve([startX, startY], [endX, endY], controlX) {
  const x = controlX ?? (startX + endX) / 2;
  return `C${x},${startY} ${x},${endY} ${endX},${endY}`;
}

/** Runs along a vertical trunk, so that dozens of wires into one bus read as one line. */
function formatTrunk([startX, startY], [endX, endY], position) {
  const x = startX + (endX - startX) * position;
  const radius = Math.min(CORNER_RADIUS, Math.abs(endY - startY) / 2);
  const bend = radius * Math.sign(endY - startY);
  return [
    `H${x - radius}Q${x},${startY} ${x},${startY + bend}`,
    `V${endY - bend}Q${x},${endY} ${x + radius},${endY}H${endX}`,
  ].join('');
}

function formatLastGap(edge, start, end) {
  const position =
    TRUNK_POSITIONS[edge.sourceId === 'master' ? 'master' : edge.kind];
  return position ? formatTrunk(start, end, position) : formatCurve(start, end);
}

/** Returns the course from `start` to `end`, which crosses the columns between them below the channel's row. */
function formatSpan(layout, edge, start, end) {
  const source = layout.boxes[edge.sourceId];
  const destination = layout.boxes[edge.destinationId];
  const distance = destination.columnIndex - source.columnIndex;
  if (distance === 0) {
    return formatCurve(start, end, start[0] - LOOP_REACH);
  }
  if (Math.abs(distance) === 1) {
    return formatLastGap(edge, start, end);
  }
  const side = Math.sign(distance);
  const channel = side > 0 ? source : destination;
  const y = channel.top + channel.height + ROW_GAP / 2;
  const firstColumn = layout.columns[source.columnIndex + side];
  const lastColumn = layout.columns[destination.columnIndex - side];
  const entry = [getSideX(firstColumn, -side), y];
  const exit = [getSideX(lastColumn, side), y];
  return `${formatCurve(start, entry)}L${exit}${formatLastGap(edge, exit, end)}`;
}

/** Returns the SVG path of `edge`. It passes under no node. */
export default function formatWire(layout, edge) {
  const source = layout.boxes[edge.sourceId];
  const destination = layout.boxes[edge.destinationId];
  const side = Math.sign(destination.columnIndex - source.columnIndex);
  const head = listLeadPoints(layout, source, side || -1);
  const tail = listLeadPoints(layout, destination, -side || -1).reverse();
  const span = formatSpan(layout, edge, head[head.length - 1], tail[0]);
  return `M${head.join('L')}${span}L${tail.join('L')}`;
}
