import { StyleSheet } from 'react-native';

import { spacing } from '../../Theme';

export const styles = StyleSheet.create({
  topic: { gap: spacing.half, paddingVertical: spacing.compact },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.single },
  topicTitle: { flex: 1 },
});
