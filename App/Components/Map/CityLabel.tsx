import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import { MAP_COLORS, textStyles, useThemeName } from '../../Theme';

const WIDTH = 80;
const HEIGHT = 20;

export function CityLabel({ name }: { name: string }): ReactElement {
  const colors = MAP_COLORS[useThemeName()];
  const { fontFamily, fontSize } = textStyles.captionStrong;
  const textProps = { x: WIDTH / 2, y: 14, fontFamily, fontSize, textAnchor: 'middle' } as const;
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Text {...textProps} stroke={colors.labelHalo} strokeWidth={3.5} strokeLinejoin="round">
          {name}
        </Text>
        <Text {...textProps} fill={colors.label}>
          {name}
        </Text>
      </Svg>
    </View>
  );
}
