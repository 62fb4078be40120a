import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { PlantId } from '../../Models/Generated/api';
import type { ArticleId } from '../../Models/Knowledge';
import type { Coordinates } from '../../Services/MapService';

/** Screens inside the tabs. Each tab's stack has one first screen and all the others. */
export type TabStackParams = {
  Map: undefined;
  Apiaries: undefined;
  Alerts: undefined;
  Knowledge: undefined;
  Assistant: undefined;
  ApiaryDetail: { apiaryId: string };
  ApiaryAlerts: { apiaryId: string };
  YearComparison: { apiaryId: string };
  Inbox: undefined;
  KnowledgeArticle: { articleId: ArticleId };
  PlantProfile: { plantId: PlantId };
};

export type TabName = 'MapTab' | 'ApiariesTab' | 'AlertsTab' | 'KnowledgeTab' | 'AssistantTab';
export type TabParams = Record<TabName, NavigatorScreenParams<TabStackParams> | undefined>;

/** Screens that cover the tabs. */
export type RootStackParams = {
  Welcome: { email?: string } | undefined;
  Register: undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ApiaryEdit: { apiaryId?: string; coordinates?: Coordinates } | undefined;
  /** Returns to `ApiaryEdit` with the chosen `coordinates`. */
  LocationPicker: { coordinates?: Coordinates } | undefined;
  BloomRecord: { apiaryId: string; plantId: PlantId };
  Settings: undefined;
  VerifyEmail: undefined;
  Feedback: undefined;
  Privacy: undefined;
  Imprint: undefined;
  Credits: undefined;
};

export type ScreenParams = RootStackParams & TabParams & TabStackParams;

export interface ScreenProps<Name extends keyof ScreenParams> {
  route: RouteProp<ScreenParams, Name>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's type
    interface RootParamList extends ScreenParams {}
  }
}
