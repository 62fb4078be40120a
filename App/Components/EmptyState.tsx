import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useColors } from '../Theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Hexagon } from './Hexagon';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <View style={styles.leftCell}>
          <Hexagon size={56} fill={colors.primaryTint} />
        </View>
        <Hexagon size={112} fill={colors.primary}>
          <Icon name={icon} size={52} color="onPrimary" />
        </Hexagon>
        <View style={styles.rightCell}>
          <Hexagon size={44} fill="none" stroke={colors.primary} />
        </View>
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.single,
    padding: spacing.double,
  },
  illustration: { flexDirection: 'row', marginBottom: spacing.single },
  leftCell: { width: 56, marginTop: 56 },
  rightCell: { width: 56, marginTop: spacing.half },
  message: { maxWidth: 320 },
  action: { minWidth: 160, marginTop: spacing.double, paddingHorizontal: spacing.triple },
});
