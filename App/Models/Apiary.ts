import type { PlantId, PlantOutlook, SiteOutlook } from './Generated/api';

export const APIARY_LIMIT = 20;

export function findPlantOutlook(
  outlook: SiteOutlook,
  plantId: PlantId | null,
): PlantOutlook | undefined {
  return outlook.plants.find(plant => plant.plantId === plantId);
}
