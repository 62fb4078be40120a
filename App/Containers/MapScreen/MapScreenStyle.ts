import { createStyles, metrics, spacing } from '../../Theme';

export const LAYER_ROW_HEIGHT = 56;
export const ESTIMATED_PANEL_HEIGHT = 172;

const THUMB_RADIUS = 12;
const DAY_LABEL_WIDTH = 48;

export const useStyles = createStyles(colors => ({
  topControls: {
    position: 'absolute',
    top: spacing.half,
    left: spacing.double,
    right: spacing.double,
    gap: spacing.half,
    pointerEvents: 'box-none',
  },
  plantPicker: { alignSelf: 'flex-start' },
  spinner: {
    alignSelf: 'center',
    padding: spacing.single,
    borderRadius: 24,
    backgroundColor: colors.surface,
  },
  bottomControls: {
    position: 'absolute',
    bottom: 0,
    left: spacing.compact,
    right: spacing.compact,
    gap: spacing.half,
    paddingBottom: spacing.single,
    pointerEvents: 'box-none',
  },
  credit: {
    alignSelf: 'flex-end',
    paddingHorizontal: 6,
    borderRadius: metrics.controlRadius,
    backgroundColor: colors.surface,
  },
  panel: {
    paddingHorizontal: spacing.compact,
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  panelSkeleton: { gap: spacing.double, paddingVertical: spacing.compact },
  spreadRow: { flexDirection: 'row', justifyContent: 'space-between' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
    marginTop: 10,
  },
  kindLabel: { paddingVertical: 3, borderRadius: 8 },
  forecastLabel: { paddingHorizontal: spacing.single, backgroundColor: colors.primaryTint },
  slider: { height: metrics.touchTarget },
  dayTrack: { marginTop: -6, marginHorizontal: spacing.half, paddingBottom: 6 },
  dayLabels: {
    position: 'absolute',
    bottom: 0,
    left: THUMB_RADIUS,
    right: THUMB_RADIUS,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  dayLabelAnchor: { width: 0, alignItems: 'center' },
  dayLabel: { width: DAY_LABEL_WIDTH },
  legend: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.single,
  },
  ramp: { flex: 1, gap: 3 },
  classLegend: { alignItems: 'flex-start', paddingTop: 9, paddingBottom: spacing.half },
  swatch: { height: 10, borderRadius: 5 },
  fitIndicator: { padding: 6, borderRadius: 8, backgroundColor: colors.primaryTint },
  activeFitIndicator: { backgroundColor: colors.primary },
  fitHint: {
    marginBottom: spacing.single,
    padding: 6,
    borderRadius: 8,
    backgroundColor: colors.primaryTint,
  },
  historyRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -spacing.single,
    marginBottom: -spacing.half,
  },
  historyDate: { minWidth: 68 },
  historySeason: { flex: 1, alignItems: 'flex-end' },
  historySlider: { flex: 1 },
  cellHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.single,
  },
  cellValue: { fontSize: 44, lineHeight: 50 },
  cellDate: { marginBottom: spacing.single },
}));
