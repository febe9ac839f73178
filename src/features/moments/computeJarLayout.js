// The area inside the glass, in the coordinates of the jar's drawing.
const INTERIOR = { left: 36, width: 168, bottom: 285 };
const BASE_CELL = { width: 42, height: 28 };
const GRIDS = [
  { columnCount: 4, rowCount: 6 },
  { columnCount: 5, rowCount: 8 },
  { columnCount: 6, rowCount: 10 },
  { columnCount: 7, rowCount: 12 },
];

function getCapacity({ columnCount, rowCount }) {
  return columnCount * rowCount;
}

/** A repeatable value from -1 to 1 that varies irregularly with `index`. */
function computeJitter(index, frequency) {
  return Math.sin((index + 1) * frequency);
}

/**
 * Returns `{ x, y, rotation, scale }` for each note in a jar of `momentCount` moments, from the
 * bottom up. Notes shrink as the jar fills, until the densest grid is full.
 */
export function computeJarLayout(momentCount) {
  const grid = GRIDS.find((item) => getCapacity(item) >= momentCount) ?? GRIDS.at(-1);
  const cellWidth = INTERIOR.width / grid.columnCount;
  const scale = cellWidth / BASE_CELL.width;
  return Array.from({ length: Math.min(momentCount, getCapacity(grid)) }, (_, index) => {
    const rowIndex = Math.floor(index / grid.columnCount);
    // A row fills from its second column, so that a partial row lies near the middle.
    const columnIndex = (index + 1) % grid.columnCount;
    const rowOffset = rowIndex % 2 === 0 ? -2 : 3;
    return {
      x: INTERIOR.left + (columnIndex + 0.5) * cellWidth + rowOffset * scale,
      y:
        INTERIOR.bottom -
        ((rowIndex + 0.5) * BASE_CELL.height + computeJitter(index, 5.1) * 2) * scale,
      rotation: computeJitter(index, 2.3) * (rowIndex === 0 ? 12 : 30),
      scale,
    };
  });
}
