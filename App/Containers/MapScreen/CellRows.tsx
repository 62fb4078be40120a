import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../Components/AppText';
import { Divider } from '../../Components/Divider';
import { IconDisc } from '../../Components/IconDisc';
import { ListRow } from '../../Components/ListRow';
import { PlantIllustration } from '../../Components/PlantIllustration';
import { SkeletonBlock } from '../../Components/Skeleton';
import { describeBloomWindow } from '../../Helpers/BloomTexts';
import { countDaysBetween, type IsoDate } from '../../Helpers/Dates';
import { useFormatter } from '../../Helpers/Formatter';
import { i18n } from '../../Localization';
import { findPlantOutlook } from '../../Models/Apiary';
import type { PlantId, PlantOutlook, SiteOutlook } from '../../Models/Generated/api';
import { getPlantName, PLANTS } from '../../Models/Plants';
import { metrics } from '../../Theme';

const PLANTS_BY_THRESHOLD = [...PLANTS].sort((a, b) => a.thresholdC - b.thresholdC);

function describeThresholdLead(plant: PlantOutlook | undefined, today: IsoDate): string {
  if (!plant?.thresholdDate) {
    return '';
  }
  const dayCount = countDaysBetween(today, plant.thresholdDate);
  if (dayCount <= 0) {
    return i18n.t('map:cell.today');
  }
  return plant.thresholdStatus === 'later'
    ? i18n.t('map:cell.inAboutDays', { dayCount })
    : i18n.t('map:cell.inDays', { count: dayCount });
}

interface CellThresholdRowProps {
  gts: number;
  cellOutlook: SiteOutlook | undefined;
  today: IsoDate;
  isLoading: boolean;
}

/** The plant comes from the bundled table, so that the row also works offline. */
export function CellThresholdRow({
  gts,
  cellOutlook,
  today,
  isLoading,
}: CellThresholdRowProps): ReactElement {
  const { t } = useTranslation('map');
  const { language } = useFormatter();
  const plant = PLANTS_BY_THRESHOLD.find(({ thresholdC }) => thresholdC > gts);
  if (!plant) {
    return (
      <ListRow
        leading={<IconDisc name="flag-checkered" />}
        title={t('cell.allThresholdsReached')}
      />
    );
  }
  const leadText = describeThresholdLead(
    cellOutlook && findPlantOutlook(cellOutlook, plant.id),
    today,
  );
  return (
    <ListRow
      leading={<IconDisc name="flag-outline" />}
      title={t('cell.nextThreshold')}
      subtitle={`${getPlantName(plant.id, language)} · ${plant.thresholdC}`}
      trailing={
        isLoading ? (
          <SkeletonBlock width={88} height={18} />
        ) : (
          <AppText variant="heading">{leadText}</AppText>
        )
      }
    />
  );
}

interface CellBloomRowProps {
  /** Undefined while it loads. */
  cellOutlook: SiteOutlook | undefined;
  plantId: PlantId | undefined;
  today: IsoDate;
}

export function CellBloomRow({ cellOutlook, plantId, today }: CellBloomRowProps): ReactElement {
  const { t } = useTranslation('map');
  const formatter = useFormatter();
  const title = t(plantId ? 'cell.bloomStart' : 'cell.nextBloom');
  const plant =
    cellOutlook && findPlantOutlook(cellOutlook, plantId ?? cellOutlook.nextBloomPlantId);
  return (
    <>
      <Divider />
      {!cellOutlook && (
        <ListRow
          leading={<IconDisc name="flower-outline" />}
          title={title}
          subtitle=" "
          trailing={<SkeletonBlock width={88} height={18} />}
        />
      )}
      {cellOutlook && !plant && (
        <ListRow
          leading={<IconDisc name="leaf" />}
          title={t('cell.seasonOver')}
          subtitle={t('cell.seasonOverDetail')}
        />
      )}
      {plant && (
        <ListRow
          leading={<PlantIllustration plantId={plant.plantId} size={metrics.rowIllustration} />}
          title={title}
          subtitle={getPlantName(plant.plantId, formatter.language)}
          trailing={
            <AppText variant="heading">{describeBloomWindow(plant, today, formatter)}</AppText>
          }
        />
      )}
    </>
  );
}
