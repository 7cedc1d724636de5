import type { WidgetSnapshot } from '@/schemas/widget-snapshot';

export type Unsubscribe = () => void;

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getNow(): number;
}

/** `inactive` is visible without input, as during a call or a system dialog. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface LinkService {
  /** Resolves the URL that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Reports the URLs that arrive while the app is running. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens the store's page for managing subscriptions. */
  openSubscriptionSettings(): Promise<void>;
}

export interface FeedbackService {
  playClick(): void;
  triggerHapticTick(): void;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

export interface WidgetService {
  /** Replaces the stored snapshot and redraws the widgets. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
