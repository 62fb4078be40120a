import { createContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const MAXIMUM_FONT_SCALE = 2;
// At this window width per unit of font scale, a word of 12 letters fits between a row's icons.
const WIDTH_PER_FONT_SCALE = 215;

/** The limit for controls that do not scroll, so that the map or the chat stays visible. */
export const CONTROLS_FONT_SCALE = 1.3;

/** The largest factor by which the system font scale enlarges an `AppText`. */
export const FontScaleLimitContext = createContext(MAXIMUM_FONT_SCALE);

/** Lowers the limit on a narrow phone, for text that has only a part of the screen. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactElement {
  const { width } = useWindowDimensions();
  const limit = Math.max(1, Math.min(MAXIMUM_FONT_SCALE, width / WIDTH_PER_FONT_SCALE));
  return <FontScaleLimitContext value={limit}>{children}</FontScaleLimitContext>;
}
