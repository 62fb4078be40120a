import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** What the widget shows from `startsAt` until the next entry starts. All texts are final. */
export type WidgetEntry = {
  /** Milliseconds since the epoch. */
  startsAt: number;
  title: string;
  /** The GTS. An empty string hides the number and its unit. */
  value: string;
  caption: string;
  detail: string;
  /** The deep link that a tap opens. */
  url: string;
};

export interface Spec extends TurboModule {
  setSnapshot(entries: ReadonlyArray<WidgetEntry>): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HomeWidget');
