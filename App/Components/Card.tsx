import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, metrics, spacing } from '../Theme';
import { FontScaleLimit } from './FontScaleLimit';

interface CardProps extends ViewProps {
  /** For a list of rows, which bring their own vertical padding. */
  isList?: boolean;
}

export function Card({ isList, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <FontScaleLimit>
      <View style={[styles.card, !isList && styles.content, style]} {...viewProps} />
    </FontScaleLimit>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    paddingHorizontal: spacing.double,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.surface,
  },
  content: { paddingVertical: spacing.double, gap: spacing.single },
}));
