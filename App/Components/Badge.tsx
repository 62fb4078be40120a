import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, spacing, type Tone, TONE_COLOR_NAMES, useColors } from '../Theme';
import { AppText } from './AppText';

export function Badge({ label, tone = 'accent' }: { label: string; tone?: Tone }): ReactElement {
  const styles = useStyles();
  const { text, background } = TONE_COLOR_NAMES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.badge, { backgroundColor }, tone === 'neutral' && styles.outlined]}>
      <AppText variant="secondaryStrong" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: spacing.half, borderRadius: 8 },
  outlined: { borderWidth: 1, borderColor: colors.border },
}));
