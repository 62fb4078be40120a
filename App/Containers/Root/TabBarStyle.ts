import { createStyles, spacing } from '../../Theme';

export const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
  // A label may be slightly wider than its tab on a narrow phone.
  label: { marginHorizontal: -spacing.single },
  badge: {
    position: 'absolute',
    top: -2,
    left: 30,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.half,
    borderRadius: 9,
    backgroundColor: colors.dangerText,
  },
}));
