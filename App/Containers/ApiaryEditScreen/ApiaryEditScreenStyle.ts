import { createStyles, spacing } from '../../Theme';

export const useStyles = createStyles(() => ({
  positionCard: { gap: spacing.compact },
  coordinates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.compact },
  coordinate: { flexGrow: 1, flexShrink: 1, flexBasis: 116 },
}));
