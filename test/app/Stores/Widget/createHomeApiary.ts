import type { ApiaryResponse, PlantId, PlantOutlook } from '../../../../App/Models/Generated/api';

function createPlantOutlook(plantId: PlantId, expectedDate: string): PlantOutlook {
  return {
    plantId,
    thresholdC: 130,
    thresholdStatus: 'reached',
    thresholdDate: '2026-03-11',
    bloomWindow: { earliestDate: expectedDate, expectedDate, latestDate: expectedDate },
    bloomSource: 'estimate',
  };
}

/** A home apiary on 16 April 2026, with two forecast days. */
export function createHomeApiary(fields: Partial<ApiaryResponse> = {}): ApiaryResponse {
  return {
    id: 'a1',
    name: 'Hausgarten',
    lat: 51.3,
    lon: 9.5,
    elevationM: null,
    isHome: true,
    note: null,
    createdAt: '2026-01-05T10:00:00Z',
    updatedAt: '2026-01-05T10:00:00Z',
    cellId: '112_087',
    today: '2026-04-16',
    gts: 338.2,
    observedThrough: '2026-04-15',
    isStale: false,
    daysAheadOfNormal: 3,
    isHilly: false,
    forecast: [
      { date: '2026-04-17', gts: 363.2, minimumTemperatureC: 4 },
      { date: '2026-04-18', gts: 379.9, minimumTemperatureC: 5 },
    ],
    plants: [
      createPlantOutlook('cherry', '2026-04-17'),
      createPlantOutlook('rapeseed', '2026-04-25'),
      createPlantOutlook('apple', '2026-04-23'),
    ],
    nextBloomPlantId: 'cherry',
    ...fields,
  };
}
