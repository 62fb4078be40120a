import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Icon } from '../../Components/Icon';
import { Touchable } from '../../Components/Touchable';
import { useUnreadCount } from '../../Stores/Alerts/useUnreadCount';
import type { TabName } from './Routes';
import { useStyles } from './TabBarStyle';

const MAXIMUM_BADGE_COUNT = 99;

const TABS = {
  MapTab: { labelKey: 'tabs.map', icon: 'map-outline', selectedIcon: 'map' },
  ApiariesTab: {
    labelKey: 'tabs.apiaries',
    icon: 'beehive-outline',
    selectedIcon: 'beehive-outline',
  },
  AlertsTab: { labelKey: 'tabs.alerts', icon: 'bell-outline', selectedIcon: 'bell' },
  KnowledgeTab: {
    labelKey: 'tabs.knowledge',
    icon: 'book-open-page-variant-outline',
    selectedIcon: 'book-open-page-variant',
  },
  AssistantTab: {
    labelKey: 'tabs.assistant',
    icon: 'chat-question-outline',
    selectedIcon: 'chat-question',
  },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const inboxUnreadCount = useUnreadCount();

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const tab = TABS[route.name as TabName];
        const label = t(tab.labelKey);
        const isSelected = index === state.index;
        const unreadCount = route.name === 'AlertsTab' ? inboxUnreadCount : 0;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={unreadCount > 0 ? t('tabs.unread', { label, unreadCount }) : label}
            style={styles.tab}
            onPress={() => {
              // The selected tab's stack returns to its first screen on this event.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isSelected) {
                navigation.navigate(route.name);
              }
            }}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? tab.selectedIcon : tab.icon} color={color} />
              {unreadCount > 0 && (
                <View style={styles.badge}>
                  <AppText variant="captionStrong" color="surface" maxFontSizeMultiplier={1}>
                    {Math.min(unreadCount, MAXIMUM_BADGE_COUNT)}
                  </AppText>
                </View>
              )}
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
