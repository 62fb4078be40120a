import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

interface HexagonProps {
  size: number;
  fill: string;
  stroke?: string;
  children?: ReactNode;
}

/** A honeycomb cell with centred content. */
export function Hexagon({ size, fill, stroke = fill, children }: HexagonProps): ReactElement {
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Polygon
          points="50,3 91,26.5 91,73.5 50,97 9,73.5 9,26.5"
          fill={fill}
          stroke={stroke}
          strokeWidth={5}
          strokeLinejoin="round"
        />
      </Svg>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
