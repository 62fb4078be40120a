import { createStyles, metrics, spacing } from '../../../Theme';

export const ILLUSTRATION_SIZE = 32;

export const useStyles = createStyles(colors => ({
  notices: { gap: spacing.compact },
  groupHeader: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.single,
    paddingVertical: spacing.single,
  },
  groupTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.single,
  },
  groupName: { flexGrow: 1, flexShrink: 1, flexBasis: 148 },
  row: { borderTopWidth: 1, borderTopColor: colors.border, paddingVertical: 2 },
  plant: { flexDirection: 'row', alignItems: 'center', gap: spacing.single },
  name: { flex: 1 },
  channels: { flexDirection: 'row', marginTop: -spacing.half, marginBottom: spacing.half },
  // Aligns the chips with the plant name, and shrinks first on a narrow screen.
  channelIndent: { width: ILLUSTRATION_SIZE + spacing.single, flexShrink: 1000 },
  chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.single },
  applyButton: { alignSelf: 'flex-start', minHeight: metrics.controlHeight },
  explanation: { paddingHorizontal: spacing.half },
}));
