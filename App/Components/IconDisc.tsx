import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, metrics } from '../Theme';
import { Icon, type IconName } from './Icon';

/** An icon with the size and shape of a plant illustration, for rows that stand beside one. */
export function IconDisc({ name }: { name: IconName }): ReactElement {
  return (
    <View style={useStyles().disc}>
      <Icon name={name} size={22} color="accentText" />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  disc: {
    width: metrics.rowIllustration,
    height: metrics.rowIllustration,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.rowIllustration / 2,
    backgroundColor: colors.primaryTint,
  },
}));
