import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, spacing, type Tone, TONE_COLOR_NAMES, useColors } from '../Theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Extract<Tone, 'accent' | 'success' | 'danger' | 'info'>;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  icon = 'information-outline',
  tone = 'accent',
  action,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { text, background } = TONE_COLOR_NAMES[tone];
  const borderLeftColor = colors[tone === 'accent' ? 'primaryStrong' : text];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background], borderLeftColor }]}
    >
      <Icon name={icon} size={20} />
      <View style={styles.content}>
        <AppText variant="secondary">{message}</AppText>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.single,
    paddingHorizontal: spacing.compact,
    paddingVertical: 10,
    borderLeftWidth: 3,
    borderRadius: 8,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -10 },
}));
