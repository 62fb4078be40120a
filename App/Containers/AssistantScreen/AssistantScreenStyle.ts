import { createStyles, fontFamilies, metrics, spacing, textStyles } from '../../Theme';

const BUBBLE_RADIUS = 18;

export const useStyles = createStyles(colors => ({
  fill: { flex: 1 },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.double,
    paddingRight: spacing.half,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  messageList: { gap: spacing.compact, padding: spacing.double },
  messageGroup: { gap: spacing.compact },
  questionSkeleton: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '90%',
    paddingHorizontal: spacing.double,
    paddingVertical: spacing.compact,
    borderRadius: BUBBLE_RADIUS,
  },
  userBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.half,
    backgroundColor: colors.primary,
  },
  assistantBubble: {
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: spacing.half,
    backgroundColor: colors.surface,
  },
  reportButton: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.half,
    marginBottom: -spacing.compact,
  },
  typingDots: {
    height: textStyles.body.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  typingDot: { width: 9, height: 9, borderRadius: 5, backgroundColor: colors.primaryStrong },
  composer: {
    gap: 6,
    paddingHorizontal: spacing.double,
    paddingVertical: spacing.single,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  composerRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: metrics.controlRadius,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.touchTarget,
    maxHeight: 120,
    padding: spacing.compact,
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
  },
}));
