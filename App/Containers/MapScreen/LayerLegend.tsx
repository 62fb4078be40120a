import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Icon } from '../../Components/Icon';
import { Touchable } from '../../Components/Touchable';
import { BLOOM_CLASS_COLORS, GTS_RAMP, NORMAL_RAMP } from '../../Theme';
import { LEGEND_INTERVAL_COUNT, NORMAL_RANGE } from '../../Components/Map/ColorScales';
import { useStyles } from './MapScreenStyle';
import { RampLegend } from './RampLegend';
import type { GtsScale } from './useGtsScale';
import type { LayerName } from './useHeatmap';

export function LayerLegend({
  layerName,
  gtsScale,
}: {
  layerName: LayerName;
  gtsScale: GtsScale;
}): ReactElement {
  switch (layerName) {
    case 'bloom':
      return <BloomLegend />;
    case 'normal':
      return <NormalLegend />;
    default:
      return <GtsLegend {...gtsScale} />;
  }
}

function GtsLegend({ range, isFitted, isFitSuggested, toggleFit }: GtsScale): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const interval = (range.maximum - range.minimum) / LEGEND_INTERVAL_COUNT;
  const lowerLabels = Array.from({ length: LEGEND_INTERVAL_COUNT }, (_, index) =>
    String(range.minimum + index * interval),
  );
  return (
    <Touchable
      aria-label={t(isFitted ? 'legend.reset' : 'legend.fit', { ...range })}
      onPress={toggleFit}
    >
      <View style={styles.legend}>
        <RampLegend ramp={GTS_RAMP} labels={[...lowerLabels, `${range.maximum}+`]} />
        <View style={[styles.fitIndicator, isFitted && styles.activeFitIndicator]}>
          <Icon
            name="arrow-expand-horizontal"
            size={18}
            color={isFitted ? 'onPrimary' : 'accentText'}
          />
        </View>
      </View>
      {isFitSuggested && (
        <AppText variant="captionStrong" color="accentText" align="center" style={styles.fitHint}>
          {t('legend.fitHint')}
        </AppText>
      )}
    </Touchable>
  );
}

function NormalLegend(): ReactElement {
  const { t } = useTranslation('map');
  const dayCount = NORMAL_RANGE.maximum;
  return (
    <View style={useStyles().legend}>
      <RampLegend
        ramp={NORMAL_RAMP}
        labels={[
          t('legend.behind', { dayCount }),
          t('legend.normal'),
          t('legend.ahead', { dayCount }),
        ]}
      />
    </View>
  );
}

function BloomLegend(): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <View style={[styles.legend, styles.classLegend]}>
      {(['started', 'soon', 'later'] as const).map(bloomClass => (
        <View key={bloomClass} style={styles.ramp}>
          <View style={[styles.swatch, { backgroundColor: BLOOM_CLASS_COLORS[bloomClass] }]} />
          <AppText variant="caption" color="textSecondary" align="center">
            {t(`legend.${bloomClass}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
