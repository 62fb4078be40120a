import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '../../Components/AppText';
import { useStyles } from './MapScreenStyle';

const BAR_HEIGHT = 10;

/** A colour gradient with evenly spaced labels. */
export function RampLegend({ ramp, labels }: { ramp: string[]; labels: string[] }): ReactElement {
  const styles = useStyles();
  const gradientId = useId();
  return (
    <View style={styles.ramp}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {ramp.map((color, index) => (
              <Stop key={color} offset={index / (ramp.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.spreadRow}>
        {labels.map(label => (
          <AppText key={label} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}
