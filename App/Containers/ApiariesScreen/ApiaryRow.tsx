import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { Icon } from '../../Components/Icon';
import { Touchable } from '../../Components/Touchable';
import {
  describeBloomWindow,
  describeUpcomingBloom,
  findNextBloom,
  getBloomStage,
} from '../../Helpers/BloomTexts';
import { countDaysBetween, getSeason, type IsoDate } from '../../Helpers/Dates';
import { type Formatter, useFormatter } from '../../Helpers/Formatter';
import type { ApiaryResponse } from '../../Models/Generated/api';
import { getPlantName } from '../../Models/Plants';
import { getContrastingTextColor, getGtsColor } from '../../Theme';
import { keepDatesTogether } from '../Shared/keepDatesTogether';
import { useStyles } from './ApiariesScreenStyle';

interface ApiaryRowProps {
  apiary: ApiaryResponse;
  today: IsoDate;
  onOpen: (apiaryId: string) => void;
}

function getMissingBloomKey({
  gts,
  plants,
}: ApiaryResponse): 'noData' | 'seasonOver' | 'noEstimate' {
  if (gts === null) {
    return 'noData';
  }
  return plants.some(plant => plant.bloomWindow !== null) ? 'seasonOver' : 'noEstimate';
}

/** "Sonnenblume seit ca. 12. Jul", or null when no plant is in flower. */
function describeCurrentBloom(
  { plants }: ApiaryResponse,
  today: IsoDate,
  formatter: Formatter,
): string | null {
  const plant = plants
    .filter(({ bloomWindow }) => bloomWindow && getBloomStage(bloomWindow, today) === 'started')
    .at(-1);
  return plant
    ? `${getPlantName(plant.plantId, formatter.language)} ${describeBloomWindow(plant, today, formatter)}`
    : null;
}

/** How much of the time from the previous bloom, or New Year, to `nextDate` has passed. */
function getBloomProgressPercent({ plants, today }: ApiaryResponse, nextDate: IsoDate): number {
  const bloomDates = plants.flatMap(plant => plant.bloomWindow?.expectedDate ?? []);
  const previousDate =
    bloomDates
      .filter(date => date < today)
      .sort()
      .at(-1) ?? `${getSeason(today)}-01-01`;
  return (
    (100 * countDaysBetween(previousDate, today)) /
    Math.max(1, countDaysBetween(previousDate, nextDate))
  );
}

export const ApiaryRow = memo(({ apiary, today, onOpen }: ApiaryRowProps): ReactElement => {
  const { t } = useTranslation(['apiaries', 'common']);
  const styles = useStyles();
  const formatter = useFormatter();
  const nextBloom = findNextBloom(apiary);
  const bloomText =
    (nextBloom && describeUpcomingBloom(nextBloom, today, formatter)) ??
    describeCurrentBloom(apiary, today, formatter) ??
    t(getMissingBloomKey(apiary));
  const gtsText = formatter.formatGts(apiary.gts);
  const tileColor = getGtsColor(apiary.gts);
  const label = [
    apiary.name,
    apiary.isHome && t('home'),
    `${t('common:gts')} ${gtsText}`,
    bloomText,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} onPress={() => onOpen(apiary.id)}>
      <Card style={styles.row}>
        <View style={[styles.tile, { backgroundColor: tileColor }]}>
          <AppText
            variant="title"
            maxFontSizeMultiplier={1}
            style={{ color: getContrastingTextColor(tileColor) }}
          >
            {gtsText}
          </AppText>
        </View>
        <View style={styles.rowTexts}>
          <AppText variant="heading">
            {apiary.name}
            {apiary.isHome && (
              <>
                {'\u00A0'}
                <Icon name="star" size={17} color="primaryStrong" />
              </>
            )}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {keepDatesTogether(bloomText)}
          </AppText>
          {nextBloom?.bloomWindow && (
            <View style={styles.progressTrack}>
              <View
                style={[
                  styles.progressBar,
                  {
                    width: `${getBloomProgressPercent(apiary, nextBloom.bloomWindow.expectedDate)}%`,
                  },
                ]}
              />
            </View>
          )}
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="textSecondary" />
        </View>
      </Card>
    </Touchable>
  );
});
