import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Divider } from '../../Components/Divider';
import { Icon, type IconName } from '../../Components/Icon';
import { ListRow } from '../../Components/ListRow';
import { PlantIllustration } from '../../Components/PlantIllustration';
import { SkeletonBlock } from '../../Components/Skeleton';
import { describeBloomWindow } from '../../Helpers/BloomTexts';
import { countDaysBetween, type IsoDate } from '../../Helpers/Dates';
import { useFormatter } from '../../Helpers/Formatter';
import { i18n } from '../../Localization';
import type { PlantId, PlantOutlook, SiteOutlook } from '../../Models/Generated/api';
import { getPlantName, PLANTS } from '../../Models/Plants';
import { ROW_ICON_SIZE, useStyles } from './MapScreenStyle';

const PLANTS_BY_THRESHOLD = [...PLANTS].sort((a, b) => a.thresholdC - b.thresholdC);

function RowIcon({ name }: { name: IconName }): ReactElement {
  return (
    <View style={useStyles().rowIcon}>
      <Icon name={name} size={20} color="accentText" />
    </View>
  );
}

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
      <ListRow leading={<RowIcon name="flag-checkered" />} title={t('cell.allThresholdsReached')} />
    );
  }
  const leadText = describeThresholdLead(
    cellOutlook?.plants.find(({ plantId }) => plantId === plant.id),
    today,
  );
  return (
    <ListRow
      leading={<RowIcon name="flag-outline" />}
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
  const plant = cellOutlook?.plants.find(
    candidate => candidate.plantId === (plantId ?? cellOutlook.nextBloomPlantId),
  );
  return (
    <>
      <Divider />
      {!cellOutlook && (
        <ListRow
          leading={<RowIcon name="flower-outline" />}
          title={title}
          subtitle=" "
          trailing={<SkeletonBlock width={88} height={18} />}
        />
      )}
      {cellOutlook && !plant && (
        <ListRow
          leading={<RowIcon name="leaf" />}
          title={t('cell.seasonOver')}
          subtitle={t('cell.seasonOverDetail')}
        />
      )}
      {plant && (
        <ListRow
          leading={<PlantIllustration plantId={plant.plantId} size={ROW_ICON_SIZE} />}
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
