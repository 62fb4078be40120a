import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../Components/AppText';
import { BloomBadge } from '../../Components/BloomBadge';
import { Card } from '../../Components/Card';
import { IconDisc } from '../../Components/IconDisc';
import { ListRow } from '../../Components/ListRow';
import { PlantIllustration } from '../../Components/PlantIllustration';
import { RowCard } from '../../Components/RowCard';
import { describeBloomWindow, findNextBloom, getBloomStage } from '../../Helpers/BloomTexts';
import { getSeason, type IsoDate } from '../../Helpers/Dates';
import { useFormatter } from '../../Helpers/Formatter';
import { findPlantOutlook } from '../../Models/Apiary';
import type { ApiaryResponse } from '../../Models/Generated/api';
import { getPlantName } from '../../Models/Plants';
import { metrics } from '../../Theme';
import { keepDatesTogether } from '../Shared/keepDatesTogether';

interface BloomHighlightsProps {
  apiary: ApiaryResponse;
  today: IsoDate;
}

/** The next bloom and the first honey super, or a summary once every plant has flowered. */
export const BloomHighlights = memo(({ apiary, today }: BloomHighlightsProps): ReactElement => {
  const { t } = useTranslation(['apiaries', 'plants']);
  const { language } = useFormatter();
  const nextBloom = findNextBloom(apiary);
  if (!nextBloom) {
    return <SeasonSummary apiary={apiary} today={today} />;
  }
  const cherry = findPlantOutlook(apiary, 'cherry');
  return (
    <RowCard>
      <ListRow
        leading={<PlantIllustration plantId={nextBloom.plantId} size={metrics.rowIllustration} />}
        title={getPlantName(nextBloom.plantId, language)}
        subtitle={t('detail.nextBloom')}
        trailing={<BloomBadge plant={nextBloom} today={today} />}
      />
      {cherry?.bloomWindow && getBloomStage(cherry.bloomWindow, today) !== 'past' && (
        <ListRow
          leading={<IconDisc name="layers-plus" />}
          title={t('detail.honeySuper')}
          subtitle={t('detail.honeySuperHint')}
          trailing={<BloomBadge plant={cherry} today={today} />}
        />
      )}
    </RowCard>
  );
});

function SeasonSummary({ apiary, today }: BloomHighlightsProps): ReactElement | null {
  const { t } = useTranslation('apiaries');
  const formatter = useFormatter();
  const floweredPlants = apiary.plants.filter(plant => plant.bloomWindow !== null);
  const first = floweredPlants.at(0);
  const last = floweredPlants.at(-1);
  if (!first || !last || apiary.gts === null) {
    return null;
  }
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('detail.summaryTitle', { season: getSeason(apiary.today) })}
      </AppText>
      <AppText color="textSecondary">
        {t('detail.summary', {
          firstPlant: getPlantName(first.plantId, formatter.language),
          firstDate: keepDatesTogether(describeBloomWindow(first, today, formatter)),
          lastPlant: getPlantName(last.plantId, formatter.language),
          lastDate: keepDatesTogether(describeBloomWindow(last, today, formatter)),
        })}
      </AppText>
    </Card>
  );
}
