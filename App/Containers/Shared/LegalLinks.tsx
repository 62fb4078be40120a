import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Touchable } from '../../Components/Touchable';
import { metrics, spacing } from '../../Theme';

const LINKS = [
  { screenName: 'Privacy', labelKey: 'privacy.title' },
  { screenName: 'Imprint', labelKey: 'imprint.title' },
] as const;

/** A footer with a `note` above the links to the privacy notice and the imprint. */
export function LegalLinks({ note }: { note: string }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="textSecondary" align="center">
        {note}
      </AppText>
      <View style={styles.links}>
        {LINKS.map(({ screenName, labelKey }) => (
          <Touchable
            key={screenName}
            style={styles.link}
            onPress={() => navigation.navigate(screenName)}
          >
            <AppText variant="caption" color="textSecondary" style={styles.label}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', marginBottom: -spacing.compact, paddingTop: spacing.single },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    minHeight: metrics.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.compact,
  },
  label: { textDecorationLine: 'underline' },
});
