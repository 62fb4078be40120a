import { createStyles, spacing } from '../../Theme';

export const useStyles = createStyles(() => ({
  section: {
    gap: spacing.single,
    paddingHorizontal: spacing.half,
    paddingVertical: spacing.single,
  },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.double },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { height: 10, borderRadius: 3 },
  barLabel: { flexShrink: 1 },
  swatch: { width: 16 },
}));
