import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { BloomBadge } from '../../Components/BloomBadge';
import { PlantIllustration } from '../../Components/PlantIllustration';
import { RowCard } from '../../Components/RowCard';
import { SectionTitle } from '../../Components/SectionTitle';
import { Touchable } from '../../Components/Touchable';
import type { IsoDate } from '../../Helpers/Dates';
import { useFormatter } from '../../Helpers/Formatter';
import { findPlantOutlook } from '../../Models/Apiary';
import type { ApiaryResponse, PlantId, PlantOutlook } from '../../Models/Generated/api';
import { getPlantName } from '../../Models/Plants';
import { metrics } from '../../Theme';
import { useStyles } from './ApiaryDetailScreenStyle';
import { describeThreshold } from './describeThreshold';
import { PlantSheet } from './PlantSheet';

function PlantRow({
  plant,
  today,
  onPress,
}: {
  plant: PlantOutlook;
  today: IsoDate;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('apiaries');
  const styles = useStyles();
  const formatter = useFormatter();
  return (
    <Touchable onPress={onPress} style={styles.plantRow}>
      <PlantIllustration plantId={plant.plantId} size={metrics.rowIllustration} />
      <View style={styles.plantTexts}>
        <View style={styles.plantTitle}>
          <AppText variant="label">{getPlantName(plant.plantId, formatter.language)}</AppText>
          <BloomBadge plant={plant} today={today} />
        </View>
        <AppText variant="secondary" color="textSecondary">
          {describeThreshold(plant, formatter)}
        </AppText>
        {plant.bloomSource !== 'estimate' && (
          <AppText variant="secondary" color="successText">
            {t(`plant.sources.${plant.bloomSource}`)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export const PlantList = memo(
  ({ apiary, today }: { apiary: ApiaryResponse; today: IsoDate }): ReactElement => {
    const { t } = useTranslation('apiaries');
    // The plant stays set while the sheet closes.
    const [sheet, setSheet] = useState<{ plantId: PlantId; isOpen: boolean } | null>(null);
    const sheetPlant = sheet && findPlantOutlook(apiary, sheet.plantId);
    return (
      <>
        <SectionTitle title={t('detail.plants')} />
        <RowCard>
          {apiary.plants.map(plant => (
            <PlantRow
              key={plant.plantId}
              plant={plant}
              today={today}
              onPress={() => setSheet({ plantId: plant.plantId, isOpen: true })}
            />
          ))}
        </RowCard>
        {sheet && sheetPlant && (
          <PlantSheet
            isVisible={sheet.isOpen}
            apiaryId={apiary.id}
            plant={sheetPlant}
            today={today}
            onClose={() => setSheet({ ...sheet, isOpen: false })}
          />
        )}
      </>
    );
  },
);
