import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { PLANT_ARTWORK } from '../Assets/Plants';

interface PlantIllustrationProps {
  plantId: keyof typeof PLANT_ARTWORK;
  size: number;
}

/** A decorative drawing on a disc. Screen readers skip it, so show the plant's name beside it. */
export const PlantIllustration = memo(function PlantIllustration({
  plantId,
  size,
}: PlantIllustrationProps) {
  const { Drawing, backgroundColor } = PLANT_ARTWORK[plantId];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Drawing />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ disc: { overflow: 'hidden' } });
