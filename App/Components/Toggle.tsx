import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, metrics } from '../Theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  /** The screen reader label. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch with a full-size touch target and the same look on both platforms. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.touchTarget}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={[styles.thumb, isOn && styles.activeThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  touchTarget: { minHeight: metrics.touchTarget, justifyContent: 'center' },
  track: {
    width: 52,
    height: 32,
    padding: 3,
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.border,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 18,
    height: 18,
    marginLeft: 4,
    borderRadius: 13,
    backgroundColor: colors.controlBorder,
  },
  activeThumb: { width: 26, height: 26, backgroundColor: '#FFFFFF' },
}));
