import type { ComponentType } from 'react';

import type { PlantId } from '../../Models/Generated/api';
import { Apple } from './Apple';
import { BlackLocust } from './BlackLocust';
import { Blackthorn } from './Blackthorn';
import { Cherry } from './Cherry';
import { Dandelion } from './Dandelion';
import { GoatWillow } from './GoatWillow';
import { Hawthorn } from './Hawthorn';
import { Hazel } from './Hazel';
import { HorseChestnut } from './HorseChestnut';
import { Linden } from './Linden';
import { NorwayMaple } from './NorwayMaple';
import { Rapeseed } from './Rapeseed';
import { Sunflower } from './Sunflower';
import { SweetChestnut } from './SweetChestnut';

interface PlantArtwork {
  Drawing: ComponentType;
  /** The same in both themes, so that white petals and dark bark stay visible. */
  backgroundColor: string;
}

export const PLANT_ARTWORK: Record<PlantId, PlantArtwork> = {
  hazel: { Drawing: Hazel, backgroundColor: '#C5DBE6' },
  goat_willow: { Drawing: GoatWillow, backgroundColor: '#6F9DBD' },
  blackthorn: { Drawing: Blackthorn, backgroundColor: '#8C8FC4' },
  dandelion: { Drawing: Dandelion, backgroundColor: '#CDE4AE' },
  norway_maple: { Drawing: NorwayMaple, backgroundColor: '#F8E5B6' },
  cherry: { Drawing: Cherry, backgroundColor: '#EDA3B1' },
  rapeseed: { Drawing: Rapeseed, backgroundColor: '#6FB0DE' },
  apple: { Drawing: Apple, backgroundColor: '#C3E0CB' },
  horse_chestnut: { Drawing: HorseChestnut, backgroundColor: '#E2A574' },
  hawthorn: { Drawing: Hawthorn, backgroundColor: '#DC8F80' },
  black_locust: { Drawing: BlackLocust, backgroundColor: '#6FB3B8' },
  linden: { Drawing: Linden, backgroundColor: '#8FB4A0' },
  sweet_chestnut: { Drawing: SweetChestnut, backgroundColor: '#C09468' },
  sunflower: { Drawing: Sunflower, backgroundColor: '#ABD6EC' },
};
