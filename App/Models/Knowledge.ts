import type { PlantId } from './Generated/api';

/** In reading order. The texts are in the `knowledge` namespace. */
export const ARTICLE_IDS = ['introduction', 'formula', 'map', 'thresholds', 'accuracy'] as const;
export type ArticleId = (typeof ARTICLE_IDS)[number];

export const FAQ_TOPIC_IDS = ['spring', 'swarming', 'migration', 'harvest', 'app'] as const;

/** The scale of bee forage tables, from none to very good. */
export type ForageRating = 0 | 1 | 2 | 3 | 4;

export const FORAGE_RATINGS: Record<PlantId, { nectar: ForageRating; pollen: ForageRating }> = {
  hazel: { nectar: 0, pollen: 2 },
  goat_willow: { nectar: 4, pollen: 4 },
  blackthorn: { nectar: 2, pollen: 3 },
  dandelion: { nectar: 3, pollen: 4 },
  norway_maple: { nectar: 3, pollen: 2 },
  cherry: { nectar: 4, pollen: 4 },
  rapeseed: { nectar: 4, pollen: 4 },
  apple: { nectar: 4, pollen: 4 },
  horse_chestnut: { nectar: 3, pollen: 3 },
  hawthorn: { nectar: 2, pollen: 2 },
  black_locust: { nectar: 4, pollen: 2 },
  linden: { nectar: 4, pollen: 1 },
  sweet_chestnut: { nectar: 4, pollen: 3 },
  sunflower: { nectar: 3, pollen: 3 },
};
