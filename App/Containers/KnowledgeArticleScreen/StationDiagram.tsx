import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { fontFamilies, useColors } from '../../Theme';

// Coordinates are kilometres from the centre of the cell.
const RADIUS_KM = 60;
const STATIONS = [
  [15, -13],
  [-19, 14],
  [9, 29],
  [-24, -27],
  [41, 22],
  [27, -43],
  [-44, 31],
  [-8, -52],
  [-66, -38],
  [68, -30],
  [57, 55],
] as const;
const GRID_PATH = Array.from({ length: 16 }, (_, index) => index * 10 - 75)
  .map(offset => `M${offset} -75V75M-75 ${offset}H75`)
  .join('');

export function StationDiagram(): ReactElement {
  const { t } = useTranslation('knowledge');
  const colors = useColors();
  return (
    <Card>
      <View aria-hidden>
        <Svg width="100%" height={240} viewBox="-75.5 -65.5 151 131">
          <Circle r={RADIUS_KM} fill={colors.primaryTint} />
          <Path d={GRID_PATH} stroke={colors.controlBorder} strokeOpacity={0.3} strokeWidth={0.4} />
          <Circle
            r={RADIUS_KM}
            fill="none"
            stroke={colors.primaryStrong}
            strokeWidth={0.8}
            strokeDasharray="3 2"
          />
          {STATIONS.map(([x, y]) => {
            const distanceKm = Math.hypot(x, y);
            const isInRange = distanceKm <= RADIUS_KM;
            return (
              <G key={`${x},${y}`}>
                {isInRange && (
                  <Line
                    x2={x}
                    y2={y}
                    stroke={colors.primaryStrong}
                    strokeWidth={(40 / distanceKm) ** 2}
                  />
                )}
                <Circle
                  cx={x}
                  cy={y}
                  r={3.2}
                  fill={isInRange ? colors.infoText : colors.surface}
                  stroke={colors.infoText}
                  strokeWidth={0.8}
                />
              </G>
            );
          })}
          <Line
            x2={RADIUS_KM}
            stroke={colors.textSecondary}
            strokeWidth={0.5}
            strokeDasharray="1 1"
          />
          <Text
            x={42}
            y={-3}
            textAnchor="middle"
            fontFamily={fontFamilies.bold}
            fontSize={8}
            fill={colors.textPrimary}
          >
            {`${RADIUS_KM} km`}
          </Text>
          <Rect
            x={-5}
            y={-5}
            width={10}
            height={10}
            fill={colors.primary}
            stroke={colors.textPrimary}
          />
        </Svg>
      </View>
      <AppText variant="secondary" color="textSecondary">
        {t('figures.stations.caption')}
      </AppText>
    </Card>
  );
}
