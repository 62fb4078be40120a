import { screenContentStyle } from '../../Components/Screen';
import { createStyles, spacing } from '../../Theme';

export const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.header },
  scrollContent: { flexGrow: 1 },
  header: {
    flexGrow: 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.double,
    borderBottomLeftRadius: spacing.quadruple,
    borderBottomRightRadius: spacing.quadruple,
    backgroundColor: colors.header,
  },
  appName: { marginTop: spacing.single },
  form: { ...screenContentStyle, paddingHorizontal: spacing.triple },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.double,
  },
}));
