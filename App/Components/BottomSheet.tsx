import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, metrics, spacing } from '../Theme';
import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';

interface BottomSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** A title, or an element that takes its position beside the close button. */
  header: string | ReactElement;
  children: ReactNode;
  footer?: ReactNode;
  backdropOpacity?: number;
}

/** The app's only modal. It covers toasts, so close it before showing one. */
export function BottomSheet({
  isVisible,
  onClose,
  header,
  children,
  footer,
  backdropOpacity = 0.45,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      isVisible={isVisible}
      onModalWillShow={Keyboard.dismiss}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      backdropOpacity={backdropOpacity}
      animationInTiming={200}
      animationOutTiming={160}
      // A timing of 0 selects the default, which flickers while the modal closes.
      backdropTransitionOutTiming={1}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}
    >
      <FontScaleLimit>
        <View style={[styles.sheet, { paddingBottom: bottom + spacing.double }]}>
          <View style={styles.header}>
            <View style={styles.headerContent}>
              {typeof header === 'string' ? (
                <AppText role="heading" variant="title">
                  {header}
                </AppText>
              ) : (
                header
              )}
            </View>
            <IconButton
              icon="close"
              size={24}
              color="textSecondary"
              label={t('actions.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </FontScaleLimit>
    </Modal>
  );
}

const useStyles = createStyles(colors => ({
  modal: { justifyContent: 'flex-end', margin: 0 },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: metrics.sheetRadius,
    borderTopRightRadius: metrics.sheetRadius,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 16px ${colors.shadow}`,
  },
  header: {
    flexDirection: 'row',
    paddingTop: spacing.single,
    paddingLeft: spacing.double,
    paddingRight: spacing.half,
  },
  headerContent: { flex: 1, justifyContent: 'center', paddingVertical: spacing.half },
  content: { paddingHorizontal: spacing.double },
  footer: { gap: spacing.single, paddingHorizontal: spacing.double, paddingTop: spacing.double },
}));
