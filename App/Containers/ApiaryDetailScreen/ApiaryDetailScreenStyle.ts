import { createStyles, fontFamilies, spacing } from '../../Theme';

export const useStyles = createStyles(() => ({
  current: { marginTop: -spacing.half, paddingHorizontal: spacing.half },
  currentValue: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.compact,
  },
  currentDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.half,
  },
  forecastCard: {
    paddingHorizontal: spacing.single,
    paddingVertical: spacing.compact,
    gap: spacing.half,
  },
  forecastColumns: { flexDirection: 'row' },
  forecastColumn: { flex: 1, alignItems: 'center' },
  forecastValue: { fontFamily: fontFamilies.bold },
  forecastBar: { alignSelf: 'stretch', height: 5, margin: 3, borderRadius: 3 },
  frost: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  plantRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingVertical: 10,
  },
  plantTexts: { flex: 1, gap: 2 },
  plantTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.single,
  },
}));
