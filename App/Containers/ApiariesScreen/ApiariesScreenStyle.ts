import { createStyles, metrics, spacing } from '../../Theme';

const TRACK_HEIGHT = 14;
const TODAY_LABEL_WIDTH = 56;

export const useStyles = createStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 5,
    marginTop: -spacing.half,
    marginBottom: -6,
  },
  counter: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingVertical: spacing.compact,
    paddingLeft: spacing.compact,
    paddingRight: spacing.half,
  },
  tile: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.cardRadius,
  },
  rowTexts: { flex: 1 },
  chevron: { marginLeft: -spacing.single },
  progressTrack: { height: 5, marginTop: 6, borderRadius: 3, backgroundColor: colors.border },
  progressBar: { height: 5, minWidth: 5, borderRadius: 3, backgroundColor: colors.primary },
  plannerHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: spacing.half,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  todayLabel: {
    width: TODAY_LABEL_WIDTH,
    marginLeft: -TODAY_LABEL_WIDTH / 2,
    marginTop: spacing.half,
    marginBottom: -spacing.half,
  },
  timelineRow: { minHeight: metrics.touchTarget, gap: spacing.half, paddingBottom: spacing.half },
  timelineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.single,
  },
  timelineName: { flexShrink: 1 },
  timelineTrack: {
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.background,
  },
  window: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    opacity: 0.45,
    backgroundColor: colors.primary,
  },
  expectedDot: {
    position: 'absolute',
    width: TRACK_HEIGHT,
    height: TRACK_HEIGHT,
    marginLeft: -TRACK_HEIGHT / 2,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.primaryStrong,
  },
  todayMark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.textPrimary,
  },
}));
