import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../Theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: { value: Value; label: string; leading?: ReactElement }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A picker for one value. It closes after a selection. */
export function OptionSheet<Value extends string | number>({
  isVisible,
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} header={title}>
      {options.map(({ value, label, leading }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          style={styles.option}
          onPress={() => {
            onClose();
            onSelect(value);
          }}
        >
          {leading}
          <AppText variant={value === selectedValue ? 'heading' : 'body'} style={styles.label}>
            {label}
          </AppText>
          {value === selectedValue && <Icon name="check" color="accentText" />}
        </Touchable>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingVertical: spacing.half,
  },
  label: { flex: 1 },
});
