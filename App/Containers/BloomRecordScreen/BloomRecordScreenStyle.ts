import { createStyles, metrics, spacing } from '../../Theme';

export const useStyles = createStyles(colors => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.compact },
  plantName: { flexGrow: 1, flexShrink: 1 },
  expanding: { flex: 1 },
  calendarCard: { paddingHorizontal: spacing.half, paddingVertical: spacing.half },
  calendarRow: { flexDirection: 'row', alignItems: 'center' },
  day: { flex: 1, height: metrics.touchTarget, alignItems: 'center', justifyContent: 'center' },
  selectedDay: { borderRadius: metrics.cardRadius, backgroundColor: colors.primary },
  disabledDay: { opacity: metrics.disabledOpacity },
}));
