import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { FontScaleLimit } from '../../Components/FontScaleLimit';
import { PlantIllustration } from '../../Components/PlantIllustration';
import { Screen } from '../../Components/Screen';
import { useFormatter } from '../../Helpers/Formatter';
import { FORAGE_RATINGS } from '../../Models/Knowledge';
import { getPlantName, PLANTS_BY_ID } from '../../Models/Plants';
import type { ScreenProps } from '../Root/Routes';
import { ArticleList } from '../Shared/ArticleList';
import { ForageRatingRow } from './ForageRatingRow';
import { useStyles } from './PlantProfileScreenStyle';
import { TypicalBloomCard } from './TypicalBloomCard';

const ILLUSTRATION_SHARE_OF_WINDOW_WIDTH = 0.26;

export function PlantProfileScreen({ route }: ScreenProps<'PlantProfile'>): ReactElement {
  const { t } = useTranslation(['knowledge', 'plants']);
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const { plantId } = route.params;
  const plant = PLANTS_BY_ID[plantId];
  const texts = t(`plants:${plantId}`, { returnObjects: true });
  return (
    <Screen title={getPlantName(plantId, useFormatter().language)}>
      <View style={styles.hero}>
        <PlantIllustration
          plantId={plantId}
          size={windowWidth * ILLUSTRATION_SHARE_OF_WINDOW_WIDTH}
        />
        <View style={styles.heroText}>
          <FontScaleLimit>
            <AppText variant="title">{texts.summary}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {plant.scientificName}
            </AppText>
          </FontScaleLimit>
        </View>
      </View>
      <AppText selectable style={styles.description}>
        {texts.description}
      </AppText>
      <View style={styles.values}>
        <ValueCard
          label={t('threshold')}
          value={plant.thresholdC}
          hint={t('profile.thresholdHint')}
        />
        <ValueCard label={t('bloomGts')} value={plant.bloomGts} hint={t('profile.bloomGtsHint')} />
      </View>
      <Card style={styles.task}>
        <AppText role="heading" variant="heading" color="accentText">
          {t('profile.task')}
        </AppText>
        <AppText>{texts.task}</AppText>
      </Card>
      <TypicalBloomCard plant={plant} />
      <Card>
        <AppText role="heading" variant="heading">
          {t('profile.forage')}
        </AppText>
        <ForageRatingRow label={t('profile.nectar')} rating={FORAGE_RATINGS[plantId].nectar} />
        <ForageRatingRow label={t('profile.pollen')} rating={FORAGE_RATINGS[plantId].pollen} />
      </Card>
      <Card>
        <AppText role="heading" variant="heading">
          {t('profile.honey')}
        </AppText>
        <AppText>{texts.honey}</AppText>
      </Card>
      <ArticleList articleIds={['thresholds']} />
    </Screen>
  );
}

function ValueCard({
  label,
  value,
  hint,
}: {
  label: string;
  value: number;
  hint: string;
}): ReactElement {
  return (
    <Card accessible style={useStyles().value}>
      <AppText variant="secondaryStrong">{label}</AppText>
      <AppText variant="headline">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {hint}
      </AppText>
    </Card>
  );
}
