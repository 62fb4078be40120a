import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, createStyles, metrics, spacing } from '../Theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `tab` switches views, `radio` and `checkbox` choose values, `button` opens a picker. */
  role: 'tab' | 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  /** Greys the chip out. It stays pressable, so that `onPress` can explain why. */
  isMuted?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role,
  isSelected = false,
  isMuted,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isChoice = role === 'radio' || role === 'checkbox';
  const selectedColor: ColorName = isChoice ? 'accentText' : 'background';
  const unselectedColor: ColorName = isChoice ? 'textSecondary' : 'textPrimary';
  const color = isSelected ? selectedColor : unselectedColor;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChoice ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          isChoice && styles.choice,
          isSelected && (isChoice ? styles.selectedChoice : styles.selectedTab),
          isMuted && styles.muted,
        ]}
      >
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="secondaryStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  touchTarget: { minHeight: metrics.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.half,
    paddingHorizontal: spacing.compact,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 999,
    backgroundColor: colors.surface,
  },
  choice: { minHeight: 36, borderRadius: 8 },
  selectedTab: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
  selectedChoice: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  muted: { backgroundColor: colors.border },
  label: { flexShrink: 1 },
}));
