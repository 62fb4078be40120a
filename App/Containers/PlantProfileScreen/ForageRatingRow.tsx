import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Hexagon } from '../../Components/Hexagon';
import type { ForageRating } from '../../Models/Knowledge';
import { useColors } from '../../Theme';
import { useStyles } from './PlantProfileScreenStyle';

export function ForageRatingRow({
  label,
  rating,
}: {
  label: string;
  rating: ForageRating;
}): ReactElement {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  const colors = useColors();
  return (
    <View accessible style={styles.rating}>
      <AppText style={styles.ratingLabel}>{label}</AppText>
      <AppText variant="secondary" color="textSecondary" style={styles.ratingText}>
        {t(`profile.ratings.${rating}`)}
      </AppText>
      {[1, 2, 3, 4].map(level => (
        <Hexagon key={level} size={24} fill={level <= rating ? colors.primary : colors.border} />
      ))}
    </View>
  );
}
