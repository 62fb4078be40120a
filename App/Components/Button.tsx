import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, createStyles, metrics, spacing, useColors } from '../Theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  danger: 'dangerText',
  text: 'accentText',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  /** Shows progress and ignores further presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const textColor = isDisabled ? 'textSecondary' : TEXT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[textColor]} />
      ) : (
        icon && <Icon name={icon} color={textColor} />
      )}
      <AppText
        variant={variant === 'text' ? 'label' : 'heading'}
        color={textColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    minHeight: metrics.controlHeight,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.single,
    paddingHorizontal: spacing.double,
    paddingVertical: spacing.single,
    borderRadius: metrics.controlRadius,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.textPrimary },
  danger: { borderWidth: 1, borderColor: colors.dangerText },
  text: { minHeight: metrics.touchTarget, paddingHorizontal: 0 },
  disabled: { backgroundColor: colors.border, borderColor: colors.border },
  label: { flexShrink: 1 },
}));
