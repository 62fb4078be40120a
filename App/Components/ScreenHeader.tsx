import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, metrics, spacing } from '../Theme';
import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';

// A longer title needs two lines on a small phone, and gets a smaller font.
const MAXIMUM_LARGE_TITLE_LENGTH = 24;

export interface ScreenHeaderProps {
  title: string;
  /** The first screen of a tab has the settings gear and no back button. */
  isTabRoot?: boolean;
  action?: IconButtonProps;
}

export function ScreenHeader({ title, isTabRoot, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, minHeight: top + metrics.headerHeight }]}>
      <View style={styles.slot}>
        {!isTabRoot && (
          <IconButton
            icon="chevron-left"
            size={32}
            color="onHeader"
            label={t('actions.back')}
            onPress={navigation.goBack}
          />
        )}
      </View>
      <AppText
        role="heading"
        variant={title.length > MAXIMUM_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        color="onHeader"
        align="center"

        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.slot}>
        {isTabRoot && (
          <IconButton
            icon="cog-outline"
            color="onHeader"
            label={t('actions.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
        {action && <IconButton color="onHeader" {...action} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.half,
    backgroundColor: colors.header,
  },
  slot: { width: metrics.touchTarget },
  title: { flex: 1, paddingVertical: spacing.half },
}));
