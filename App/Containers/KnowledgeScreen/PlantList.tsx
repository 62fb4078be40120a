import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Icon } from '../../Components/Icon';
import { PlantIllustration } from '../../Components/PlantIllustration';
import { RowCard } from '../../Components/RowCard';
import { Touchable } from '../../Components/Touchable';
import { useFormatter } from '../../Helpers/Formatter';
import { getTypicalBloomDate } from '../../Helpers/KnowledgeContent';
import type { PlantId } from '../../Models/Generated/api';
import { getPlantName, PLANTS_BY_ID } from '../../Models/Plants';
import { useStyles } from './KnowledgeScreenStyle';

export function PlantList({ plantIds }: { plantIds: PlantId[] }): ReactElement {
  return (
    <RowCard>
      {plantIds.map(plantId => (
        <PlantRow key={plantId} plantId={plantId} />
      ))}
    </RowCard>
  );
}

function PlantRow({ plantId }: { plantId: PlantId }): ReactElement {
  const { t } = useTranslation(['knowledge', 'plants']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { language, formatMonthPart } = useFormatter();
  const plant = PLANTS_BY_ID[plantId];
  const period = formatMonthPart(getTypicalBloomDate(plant));
  return (
    <Touchable onPress={() => navigation.navigate('PlantProfile', { plantId })} style={styles.row}>
      <PlantIllustration plantId={plantId} size={56} />
      <View style={styles.rowText}>
        <AppText variant="heading">{getPlantName(plantId, language)}</AppText>
        <AppText variant="secondary">{t(`plants:${plantId}.summary`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('plantFacts', { thresholdC: plant.thresholdC, period })}
        </AppText>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
    </Touchable>
  );
}
