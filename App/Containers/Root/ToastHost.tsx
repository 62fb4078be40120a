import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import DropdownAlert from 'react-native-dropdownalert';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { FontScaleLimit } from '../../Components/FontScaleLimit';
import { Icon } from '../../Components/Icon';
import { Touchable } from '../../Components/Touchable';
import { navigationRef } from '../../Services/NavigationService';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { selectToast, type Toast, toastDismissed } from '../../Stores/Toast/ToastSlice';
import { createStyles, metrics, spacing } from '../../Theme';

const TOAST_DURATION_MS = 5000;
const TOAST_ICONS = {
  success: 'check-circle-outline',
  error: 'alert-outline',
  offline: 'cloud-off-outline',
  demo: 'lock-outline',
} as const;

export function ToastHost(): ReactElement | null {
  const toast = useAppSelector(selectToast);
  return (
    toast && (
      <FontScaleLimit>
        <VisibleToast key={`${toast.kind}:${toast.message}`} toast={toast} />
      </FontScaleLimit>
    )
  );
}

function VisibleToast({ toast: { kind, message } }: { toast: Toast }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const showAlert = useRef<() => unknown>(null);
  const text = kind === 'offline' || kind === 'demo' ? t(`toasts.${kind}`) : (message ?? '');

  useEffect(() => {
    showAlert.current?.();
    AccessibilityInfo.announceForAccessibility(text);
    const timeoutId = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, text]);

  function openRegistration(): void {
    dispatch(toastDismissed());
    navigationRef.navigate('Register');
  }

  return (
    <DropdownAlert
      alert={show => (showAlert.current = show)}
      dismissInterval={0}
      panResponderEnabled={false}
      updateStatusBar={false}
    >
      <View role="alert" style={[styles.toast, { marginTop: top + spacing.half }]}>
        <Touchable role="none" style={styles.message} onPress={() => dispatch(toastDismissed())}>
          <Icon name={TOAST_ICONS[kind]} color="background" />
          <AppText variant="secondaryStrong" color="background" style={styles.text}>
            {text}
          </AppText>
        </Touchable>
        {kind === 'demo' && <Button label={t('actions.register')} onPress={openRegistration} />}
      </View>
    </DropdownAlert>
  );
}

const useStyles = createStyles(colors => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.single,
    marginHorizontal: spacing.single,
    padding: spacing.single,
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.textPrimary,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.single,
    paddingLeft: spacing.single,
  },
  text: { flex: 1 },
}));
