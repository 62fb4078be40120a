import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../Theme';
import { FontScaleLimit } from './FontScaleLimit';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

// Keeps a focused field's error message and the button below it above the keyboard.
const KEYBOARD_OFFSET = 96;

/** The padding and gap of a screen's content, for screens that bring their own list. */
export const screenContentStyle = { flexGrow: 1, gap: spacing.compact, padding: spacing.double };

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** False for a screen that brings its own list or map. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** Stays at the bottom while the content scrolls. The keyboard covers it. */
  footer?: ReactNode;
}

export function Screen({
  children,
  isScrollable = true,
  refreshControl,
  footer,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.screen, !isAboveTabBar && { paddingBottom: bottom }]}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.body}
          contentContainerStyle={screenContentStyle}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <View style={styles.footer}>
          <FontScaleLimit>{footer}</FontScaleLimit>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: spacing.single,
    paddingHorizontal: spacing.double,
    paddingVertical: spacing.compact,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
