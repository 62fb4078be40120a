import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../Theme';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="heading" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.single, marginLeft: spacing.half },
});
