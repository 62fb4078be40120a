import type { ReactElement } from 'react';

import { type BloomStage, describeBloomWindow, getBloomStage } from '../Helpers/BloomTexts';
import type { IsoDate } from '../Helpers/Dates';
import { useFormatter } from '../Helpers/Formatter';
import type { PlantOutlook } from '../Models/Generated/api';
import type { Tone } from '../Theme';
import { Badge } from './Badge';

const STAGE_TONES: Record<BloomStage, Tone> = {
  past: 'neutral',
  started: 'success',
  near: 'accent',
  distant: 'neutral',
};

export function BloomBadge({
  plant,
  today,
}: {
  plant: PlantOutlook;
  today: IsoDate;
}): ReactElement {
  const tone = plant.bloomWindow ? STAGE_TONES[getBloomStage(plant.bloomWindow, today)] : 'neutral';
  return <Badge tone={tone} label={describeBloomWindow(plant, today, useFormatter())} />;
}
