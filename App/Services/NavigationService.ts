import { createNavigationContainerRef } from '@react-navigation/native';

import type { ScreenParams } from '../Containers/Root/Routes';

/** Navigation for code outside the screens, such as toasts and notification taps. */
export const navigationRef = createNavigationContainerRef<ScreenParams>();
