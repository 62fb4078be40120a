import type { Language } from '../Localization';
import type { PlantId } from './Generated/api';
import plantTable from './Generated/plants.json';

export type Plant = Omit<(typeof plantTable)[number], 'id'> & { id: PlantId };

/** In the order of flowering. */
export const PLANTS = plantTable as Plant[];

export const PLANTS_BY_ID = Object.fromEntries(PLANTS.map(plant => [plant.id, plant])) as Record<
  PlantId,
  Plant
>;

export function getPlantName(plantId: PlantId, language: Language): string {
  const plant = PLANTS_BY_ID[plantId];
  return language === 'de' ? plant.nameDe : plant.nameEn;
}
