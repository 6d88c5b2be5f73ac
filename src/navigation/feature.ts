import type { ComponentType } from 'react';
import type { ScreenProps } from './navigation';
import type { AppRoutes, FlowRoutes, TabRoutes } from './routes';

type Screens<TName extends keyof AppRoutes> = { [TKey in TName]?: ComponentType<ScreenProps<TKey>> };

/** What a feature's `index.ts` contributes to the app. */
export interface Feature {
  tabScreens?: Screens<keyof TabRoutes>;
  flowScreens?: Screens<keyof FlowRoutes>;
  /** Mounted once, after the first screen. It renders nothing, and runs the feature's start-up and foreground work. */
  Lifecycle?: ComponentType;
}
