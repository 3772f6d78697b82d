// Where the nodes stand. Units are CSS pixels.

export const HEADER_HEIGHT = 26;
const NODE_HEIGHT = 44;
export const ROW_GAP = 8;
const ROW_PITCH = NODE_HEIGHT + ROW_GAP;
const PAIR_GAP = 4;
const PADDING = 12;
const MIN_COLUMN_GAP = 22;
const MAX_COLUMN_GAP = 150;
const SINGLE_COLUMN_WIDTH = 92;
const PAIRED_COLUMN_WIDTHS = {
  sources: 116,
  inputs: 160,
  tracks: 160,
  effects: 84,
  buses: 152,
  outputs: 116,
};

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

function splitRows(column) {
  // An empty row after each analog pair keeps it level with its inputs.
  return column.id === 'sources'
    ? column.rows.flatMap(([first, second]) => [
        [first],
        second ? [second] : [],
      ])
    : column.rows.flat().map(nodeId => [nodeId]);
}

function listBoxes(column, columnIndex) {
  return column.rows.flatMap((row, rowIndex) => {
    const width = (column.width - PAIR_GAP * (row.length - 1)) / row.length;
    return row.map((nodeId, index) => [
      nodeId,
      {
        columnIndex,
        left: column.left + index * (width + PAIR_GAP),
        top: HEADER_HEIGHT + ROW_GAP / 2 + rowIndex * ROW_PITCH,
        width,
        height: NODE_HEIGHT,
      },
    ]);
  });
}

/**
 * Returns `{width, height, columns, boxes}`. Pairs stand side by side if that fits
 * `availableWidth`, so that a tablet shows the whole console; otherwise each node has a row.
 */
export function computeLayout(columns, availableWidth) {
  const gapCount = columns.length - 1;
  const getFreeWidth = widths => availableWidth - 2 * PADDING - sum(widths);
  const pairedWidths = columns.map(column => PAIRED_COLUMN_WIDTHS[column.id]);
  const isPaired = getFreeWidth(pairedWidths) >= gapCount * MIN_COLUMN_GAP;
  const widths = isPaired
    ? pairedWidths
    : columns.map(() => SINGLE_COLUMN_WIDTH);
  const gap = Math.min(
    Math.max(Math.floor(getFreeWidth(widths) / gapCount), MIN_COLUMN_GAP),
    MAX_COLUMN_GAP,
  );
  const positioned = columns.map((column, index) => ({
    id: column.id,
    rows: isPaired ? column.rows : splitRows(column),
    left: PADDING + sum(widths.slice(0, index)) + index * gap,
    width: widths[index],
  }));
  const rowCount = Math.max(...positioned.map(column => column.rows.length));
  return {
    width: 2 * PADDING + sum(widths) + gapCount * gap,
    height: HEADER_HEIGHT + rowCount * ROW_PITCH + ROW_GAP / 2,
    columns: positioned,
    boxes: Object.fromEntries(positioned.flatMap(listBoxes)),
  };
}

/** Returns the x of a box's or a column's edge. `side` is -1 for the left and 1 for the right. */
export const getSideX = ({left, width}, side) =>
  side > 0 ? left + width : left;

/** Returns the id of the nearest node from `nodeId` in the direction `[x, y]`, or undefined. */
export function findNeighbourId(layout, nodeId, [x, y]) {
  const origin = layout.boxes[nodeId];
  const isAhead = box =>
    x
      ? x * (getSideX(box, -x) - getSideX(origin, x)) > 0
      : box.columnIndex === origin.columnIndex &&
        y * (box.top - origin.top) > 0;
  const compareBoxes = ([, first], [, second]) =>
    x * (first.columnIndex - second.columnIndex) ||
    Math.abs(first.top - origin.top) - Math.abs(second.top - origin.top) ||
    Math.abs(first.left - origin.left) - Math.abs(second.left - origin.left);
  const [nearest] = Object.entries(layout.boxes)
    .filter(([, box]) => isAhead(box))
    .sort(compareBoxes);
  return nearest?.[0];
}
