import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../Theme';

/** A line of chips that scrolls from edge to edge of a screen with standard padding. */
export function ChipRow({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.double },
  content: { gap: spacing.single, paddingHorizontal: spacing.double },
});
