import { StyleSheet } from 'react-native';

import { spacing } from '../../Theme';

export const styles = StyleSheet.create({
  accountCard: { gap: spacing.compact },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  identityTexts: { flex: 1, gap: spacing.half },
  badgeRow: { flexDirection: 'row' },
  signOutButton: { marginTop: spacing.compact },
});
