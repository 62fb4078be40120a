import { createStyles, spacing } from '../../Theme';

const MARKER_SIZE = 20;

export const useStyles = createStyles(colors => ({
  hero: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.double },
  heroText: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: spacing.half },
  description: { padding: spacing.half },
  values: { flexDirection: 'row', gap: spacing.compact },
  value: { flex: 1, gap: 0 },
  task: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
  track: {
    height: 8,
    marginTop: spacing.single,
    borderRadius: 4,
    backgroundColor: colors.primaryTint,
  },
  marker: {
    position: 'absolute',
    top: 4,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: colors.primaryStrong,
  },
  months: { flexDirection: 'row', marginTop: spacing.single },
  fill: { flex: 1 },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 2 },
  ratingLabel: { flexGrow: 1 },
  ratingText: { marginRight: spacing.single },
}));
