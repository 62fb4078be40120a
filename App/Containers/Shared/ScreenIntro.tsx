import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Hexagon } from '../../Components/Hexagon';
import { Icon, type IconName } from '../../Components/Icon';
import { spacing, useColors } from '../../Theme';

interface ScreenIntroProps {
  icon: IconName;
  heading: string;
  message: string;
}

/** Says what a form or text screen is for. */
export function ScreenIntro({ icon, heading, message }: ScreenIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <Hexagon size={72} fill={useColors().primaryTint}>
        <Icon name={icon} size={34} color="accentText" />
      </Hexagon>
      <AppText role="heading" variant="title" align="center">
        {heading}
      </AppText>
      <AppText variant="secondary" color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.single, paddingVertical: spacing.single },
  message: { alignSelf: 'stretch' },
});
