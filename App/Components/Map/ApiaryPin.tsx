import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { lightColors, metrics } from '../../Theme';
import { Hexagon } from '../Hexagon';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface ApiaryPinProps {
  label: string;
  isHome?: boolean;
  onPress?: () => void;
}

/** A pin lies on the heatmap, so its colours are the same in both themes. */
export function ApiaryPin({ label, isHome, onPress }: ApiaryPinProps): ReactElement {
  const { surface, textPrimary } = lightColors;
  return (
    <Touchable aria-label={label} disabled={!onPress} onPress={onPress} style={styles.touchTarget}>
      <Hexagon
        size={32}
        fill={isHome ? textPrimary : surface}
        stroke={isHome ? surface : textPrimary}
      >
        <Icon
          name={isHome ? 'star' : 'beehive-outline'}
          size={17}
          color={isHome ? 'primary' : 'onPrimary'}
        />
      </Hexagon>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
