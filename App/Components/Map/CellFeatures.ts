import type { Feature, FeatureCollection, Polygon } from 'geojson';

import { CELL_IDS, getCellCorners } from '../../Models/Cells';
import type { MapExpression } from '../../Services/MapService';
import { MISSING_VALUE_COLOR } from '../../Theme';

/** One value per cell, in the order of `CELL_IDS`. */
export type CellValues = (number | null)[];

let cachedPolygons: Polygon[] | undefined;

function getCellPolygons(): Polygon[] {
  return (cachedPolygons ??= CELL_IDS.map((_, cellIndex) => {
    const corners = getCellCorners(cellIndex);
    return { type: 'Polygon', coordinates: [[...corners, corners[0]]] };
  }));
}

function getPropertyName(frameIndex: number): string {
  return `v${frameIndex}`;
}

/** Every feature carries its value of every frame, so that changing the frame uploads no data. */
export function createCellFeatures(frames: CellValues[]): FeatureCollection {
  const propertyNames = frames.map((_, frameIndex) => getPropertyName(frameIndex));
  const features = getCellPolygons().map((geometry, cellIndex): Feature => {
    const properties: Record<string, number> = {};
    for (let frameIndex = 0; frameIndex < frames.length; frameIndex++) {
      const value = frames[frameIndex][cellIndex];
      if (typeof value === 'number') {
        properties[propertyNames[frameIndex]] = value;
      }
    }
    return { type: 'Feature', geometry, properties };
  });
  return { type: 'FeatureCollection', features };
}

export function createSelectionFeatures(cellIndex: number | null): FeatureCollection {
  const geometries = cellIndex === null ? [] : [getCellPolygons()[cellIndex]];
  return {
    type: 'FeatureCollection',
    features: geometries.map(geometry => ({ type: 'Feature', geometry, properties: {} })),
  };
}

/** Colours each cell by its value in one frame. A cell without a value is grey. */
export function createFillColor(
  frameIndex: number,
  colorValue: (value: MapExpression) => MapExpression,
): MapExpression {
  const propertyName = getPropertyName(frameIndex);
  return ['case', ['has', propertyName], colorValue(['get', propertyName]), MISSING_VALUE_COLOR];
}
