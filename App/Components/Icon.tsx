import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import { type ColorName, useColors } from '../Theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon; the surrounding control carries the screen reader label. */
export function Icon({ name, size = 24, color = 'textPrimary' }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
