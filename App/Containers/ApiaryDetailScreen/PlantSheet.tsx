import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { BloomBadge } from '../../Components/BloomBadge';
import { BottomSheet } from '../../Components/BottomSheet';
import { Button } from '../../Components/Button';
import { Divider } from '../../Components/Divider';
import { ListRow } from '../../Components/ListRow';
import { PlantIllustration } from '../../Components/PlantIllustration';
import type { IsoDate } from '../../Helpers/Dates';
import { useFormatter } from '../../Helpers/Formatter';
import type { PlantOutlook } from '../../Models/Generated/api';
import { getPlantName } from '../../Models/Plants';
import { useStyles } from './ApiaryDetailScreenStyle';
import { describeThreshold } from './describeThreshold';

interface PlantSheetProps {
  isVisible: boolean;
  apiaryId: string;
  plant: PlantOutlook;
  today: IsoDate;
  onClose: () => void;
}

export function PlantSheet({
  isVisible,
  apiaryId,
  plant,
  today,
  onClose,
}: PlantSheetProps): ReactElement {
  const { t } = useTranslation(['apiaries', 'plants']);
  const styles = useStyles();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { plantId, bloomSource } = plant;

  function openRecord(): void {
    onClose();
    navigation.navigate('BloomRecord', { apiaryId, plantId });
  }

  function openProfile(): void {
    onClose();
    navigation.navigate('PlantProfile', { plantId });
  }

  const header = (
    <View style={styles.plantRow}>
      <PlantIllustration plantId={plantId} size={56} />
      <AppText role="heading" variant="title" style={styles.plantTexts}>
        {getPlantName(plantId, formatter.language)}
      </AppText>
    </View>
  );
  const footer = (
    <Button
      label={t(bloomSource === 'record' ? 'plant.editRecord' : 'plant.record')}
      onPress={openRecord}
    />
  );

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} header={header} footer={footer}>
      <ListRow
        leading="calendar-outline"
        title={t('plant.bloomStart')}
        subtitle={t(`plant.sources.${bloomSource}`)}
        trailing={<BloomBadge plant={plant} today={today} />}
      />
      <Divider />
      <ListRow
        leading="flag-outline"
        title={describeThreshold(plant, formatter)}
        subtitle={t('plant.advanceNotice')}
      />
      <Divider />
      <ListRow
        leading="beehive-outline"
        title={t('plant.task')}
        subtitle={t(`plants:${plantId}.task`)}
      />
      <Divider />
      <ListRow
        leading="book-open-page-variant-outline"
        title={t('plant.profile')}
        onPress={openProfile}
      />
    </BottomSheet>
  );
}
