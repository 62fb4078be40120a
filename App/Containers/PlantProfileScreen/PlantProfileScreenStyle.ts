import { createStyles, spacing } from '../../Theme';

export const MARKER_SIZE = 32;

export const useStyles = createStyles(colors => ({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  heroText: { flex: 1, gap: spacing.half },
  description: { padding: spacing.half },
  values: { flexDirection: 'row', gap: spacing.compact },
  value: { flex: 1, gap: 0, paddingRight: spacing.single },
  task: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
  marker: { width: MARKER_SIZE, marginLeft: -MARKER_SIZE / 2, alignItems: 'center' },
  markerLine: { width: 2, height: spacing.single, backgroundColor: colors.primaryStrong },
  months: { flexDirection: 'row', gap: 2 },
  month: { flex: 1, paddingVertical: 6, backgroundColor: colors.background },
  bloomMonth: { backgroundColor: colors.primaryTint },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 2 },
  ratingLabel: { flexGrow: 1 },
  ratingText: { marginRight: spacing.single },
}));
