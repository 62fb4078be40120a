import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { createStyles, spacing } from '../Theme';
import { Card } from './Card';

export function SkeletonBlock({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: number;
}): ReactElement {
  return <View style={[useStyles().block, { width, height }]} />;
}

/** The loading state of a list of cards. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={52} height={52} />
          <View style={styles.lines}>
            <SkeletonBlock width="55%" height={16} />
            <SkeletonBlock width="85%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  block: { borderRadius: 8, backgroundColor: colors.border },
  list: { gap: spacing.compact },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  lines: { flex: 1, gap: spacing.single },
}));
