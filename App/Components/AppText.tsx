import { type ReactElement, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, textStyles, type TextVariant, useColors } from '../Theme';
import { FontScaleLimitContext } from './FontScaleLimit';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

// Text that is already large grows less with the system font scale.
const MAXIMUM_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  headline: 1.3,
  title: 1.7,
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const fontScaleLimit = useContext(FontScaleLimitContext);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(fontScaleLimit, MAXIMUM_FONT_SCALES[variant] ?? Infinity)}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
