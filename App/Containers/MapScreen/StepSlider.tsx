import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';

import { useColors } from '../../Theme';
import { useStyles } from './MapScreenStyle';

interface StepSliderProps {
  label: string;
  /** What a screen reader says for `index`. */
  valueText: string;
  index: number;
  maximumIndex: number;
  onChange: (index: number) => void;
}

export function StepSlider({
  label,
  valueText,
  index,
  maximumIndex,
  onChange,
}: StepSliderProps): ReactElement {
  const colors = useColors();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-valuetext={valueText}
      value={index}
      maximumValue={maximumIndex}
      step={1}
      tapToSeek
      thumbSize={24}
      onValueChange={onChange}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.primary}
      style={useStyles().slider}
    />
  );
}
