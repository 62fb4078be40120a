import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../Components/AppText';
import { Touchable } from '../../Components/Touchable';
import { useFormatter } from '../../Helpers/Formatter';
import type { WeatherSource } from '../../Models/Generated/api';
import { useStyles } from './MapScreenStyle';

export function SourceCredit({
  attribution,
  checkedAt,
}: {
  attribution: WeatherSource[];
  checkedAt: number;
}): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatter();
  const sources = attribution.map(source => t(`sources.${source}`)).join(', ');
  return (
    <Touchable
      role="link"
      hitSlop={{ top: 28 }}
      onPress={() => navigation.navigate('Credits')}
      style={useStyles().credit}
    >
      <AppText variant="caption" color="textSecondary" align="right" maxFontSizeMultiplier={1}>
        {t('sourcePrefix', { sources })} · {formatTimestamp(checkedAt)}
      </AppText>
    </Touchable>
  );
}
