import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../Components/EmptyState';
import { api } from '../../Stores/Api/Api';
import { gridCacheCleared } from '../../Stores/Grid/GridSlice';
import { useAppDispatch } from '../../Stores/Hooks';
import { createStyles } from '../../Theme';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="alert-outline"
        title={t('errorTitle')}
        message={t('crash')}
        action={{ label: t('actions.retry'), icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

/** Catches a rendering error. The retry drops the cached server data, which may have caused it. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();

  function clearCaches(): void {
    dispatch(api.util.resetApiState());
    dispatch(gridCacheCleared());
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={clearCaches}>
      {children}
    </ErrorBoundary>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
