import { getSeason, type IsoDate, moveToSeason } from '../../Helpers/Dates';
import { getTypicalBloomDate } from '../../Helpers/KnowledgeContent';
import type { PlantId } from '../../Models/Generated/api';
import { PLANTS } from '../../Models/Plants';

/** Returns the latest plant that has typically started to flower, or the year's first one. */
export function getSeasonalPlantId(today: IsoDate): PlantId {
  const startedPlants = PLANTS.filter(
    plant => moveToSeason(getTypicalBloomDate(plant), getSeason(today)) <= today,
  );
  return (startedPlants.at(-1) ?? PLANTS[0]).id;
}
