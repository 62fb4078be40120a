import { createStyles, spacing } from '../../Theme';

export const useStyles = createStyles(colors => ({
  entry: { gap: spacing.single },
  card: { flexDirection: 'row', gap: spacing.compact, paddingVertical: spacing.compact },
  texts: { flex: 1, gap: spacing.half },
  titleLine: { flexDirection: 'row', gap: spacing.single },
  title: { flex: 1 },
  unreadDot: {
    width: 12,
    height: 12,
    marginTop: 6,
    borderRadius: 6,
    backgroundColor: colors.primaryStrong,
  },
  failures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.half },
  header: { gap: spacing.single },
  markAllButton: {
    alignSelf: 'flex-end',
    marginTop: -spacing.single,
    marginBottom: -spacing.double,
  },
}));
