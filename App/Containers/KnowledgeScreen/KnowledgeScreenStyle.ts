import { createStyles, fontFamilies, metrics, spacing, textStyles } from '../../Theme';

export const useStyles = createStyles(colors => ({
  searchField: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.compact,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: metrics.controlRadius,
    backgroundColor: colors.surface,
  },
  searchInput: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.touchTarget,
    paddingHorizontal: spacing.single,
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
  },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingVertical: spacing.compact,
  },
  rowText: { flex: 1 },
  chevron: { marginHorizontal: -spacing.single },
  answer: { paddingBottom: spacing.double },
}));
