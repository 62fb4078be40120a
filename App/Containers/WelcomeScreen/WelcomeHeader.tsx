import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../Components/AppText';
import { useColors, useThemeName } from '../../Theme';
import { Honeycomb } from './Honeycomb';
import { useStyles } from './WelcomeScreenStyle';

const LOGO_PATH =
  'M50,0L93.3,25L93.3,75L50,100L6.7,75L6.7,25ZM43.41,27.59A6.6,6.6 0 1 1 56.59,27.59A6.6,6.6 0 1 1 63.17,39A6.6,6.6 0 1 1 56.59,50.41A6.6,6.6 0 1 1 43.41,50.41A6.6,6.6 0 1 1 36.83,39A6.6,6.6 0 1 1 43.41,27.59ZM44,39A6,6 0 1 0 56,39A6,6 0 1 0 44,39ZM49,78A22,22 0 0 1 27,56A22,22 0 0 1 49,78ZM51,78A22,22 0 0 1 73,56A22,22 0 0 1 51,78Z';
const LOGO_SHARE_OF_WINDOW_HEIGHT = 0.13;

export function WelcomeHeader(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const colors = useColors();
  const isDark = useThemeName() === 'dark';
  const logoSize = useWindowDimensions().height * LOGO_SHARE_OF_WINDOW_HEIGHT;
  return (
    <View style={styles.header}>
      <View style={StyleSheet.absoluteFill}>
        <Honeycomb color={isDark ? colors.primary : colors.surface} />
      </View>
      <View aria-hidden>
        <Svg width={logoSize} height={logoSize} viewBox="0 0 100 100">
          <Path
            d={LOGO_PATH}
            fillRule="evenodd"
            fill={isDark ? colors.primary : colors.onPrimary}
          />
        </Svg>
      </View>
      <AppText role="heading" variant="headline" color="onHeader" style={styles.appName}>
        {t('common:appName')}
      </AppText>
      <AppText color="onHeader" align="center">
        {t('welcome.tagline')}
      </AppText>
    </View>
  );
}
