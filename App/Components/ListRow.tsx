import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '../Theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** An icon name, or an element such as an illustration. */
  leading?: IconName | ReactElement;
  /** A value, badge or switch. It moves below the title when the row is too narrow. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {typeof leading === 'string' ? (
        <Icon name={leading} color={titleColor ?? 'accentText'} />
      ) : (
        leading
      )}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText color={titleColor}>{title}</AppText>
          {!!subtitle && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingVertical: spacing.single,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.single,
    rowGap: spacing.half,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 132 },
});
