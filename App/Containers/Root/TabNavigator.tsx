import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useLiveAlerts } from '../../Stores/Push/useLiveAlerts';
import { AlertsScreen } from '../AlertsScreen/AlertsScreen';
import { ApiariesScreen } from '../ApiariesScreen/ApiariesScreen';
import { ApiaryAlertsScreen } from '../ApiaryAlertsScreen/ApiaryAlertsScreen';
import { ApiaryDetailScreen } from '../ApiaryDetailScreen/ApiaryDetailScreen';
import { AssistantScreen } from '../AssistantScreen/AssistantScreen';
import { InboxScreen } from '../InboxScreen/InboxScreen';
import { KnowledgeScreen } from '../KnowledgeScreen/KnowledgeScreen';
import { KnowledgeArticleScreen } from '../KnowledgeArticleScreen/KnowledgeArticleScreen';
import { MapScreen } from '../MapScreen/MapScreen';
import { PlantProfileScreen } from '../PlantProfileScreen/PlantProfileScreen';
import { YearComparisonScreen } from '../YearComparisonScreen/YearComparisonScreen';
import type { TabName, TabParams, TabStackParams } from './Routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<TabStackParams>();

const FIRST_SCREENS = {
  MapTab: { name: 'Map', component: MapScreen },
  ApiariesTab: { name: 'Apiaries', component: ApiariesScreen },
  AlertsTab: { name: 'Alerts', component: AlertsScreen },
  KnowledgeTab: { name: 'Knowledge', component: KnowledgeScreen },
  AssistantTab: { name: 'Assistant', component: AssistantScreen },
} as const;

/** Every tab can open the detail screens, so that Back returns to where the user came from. */
function TabStack({ route }: { route: { name: TabName } }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen {...FIRST_SCREENS[route.name]} />
      <Stack.Screen name="ApiaryDetail" component={ApiaryDetailScreen} />
      <Stack.Screen name="ApiaryAlerts" component={ApiaryAlertsScreen} />
      <Stack.Screen name="YearComparison" component={YearComparisonScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="KnowledgeArticle" component={KnowledgeArticleScreen} />
      <Stack.Screen name="PlantProfile" component={PlantProfileScreen} />
    </Stack.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  useLiveAlerts();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {(Object.keys(FIRST_SCREENS) as TabName[]).map(name => (
        <Tab.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tab.Navigator>
  );
}
