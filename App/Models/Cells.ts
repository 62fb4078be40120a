import { polygonContains } from 'd3-polygon';

import type { Coordinates } from '../Services/MapService';
import cellTable from './Generated/cells.json';

export type Country = 'DE' | 'AT' | 'CH';

/** In the order of the API's grid arrays. */
export const CELL_IDS = cellTable.cellIds;
export const CELL_COUNTRIES = cellTable.countries as Country[];

// Larger than the distance from any point of a cell to its first corner.
const CELL_EXTENT_DEGREES = 0.2;

/** Returns the four [lon, lat] corners of a cell, anticlockwise. */
export function getCellCorners(cellIndex: number): [number, number][] {
  return cellTable.cornerIndexes[cellIndex].map(
    index => cellTable.corners[index] as [number, number],
  );
}

/** Returns the index of the land cell that contains `coordinates`, or null outside the coverage. */
export function findCellIndex({ lat, lon }: Coordinates): number | null {
  const cellIndex = cellTable.cornerIndexes.findIndex(([firstCornerIndex], index) => {
    const isNear = Math.abs(cellTable.corners[firstCornerIndex][1] - lat) < CELL_EXTENT_DEGREES;
    return isNear && polygonContains(getCellCorners(index), [lon, lat]);
  });
  return cellIndex === -1 ? null : cellIndex;
}
