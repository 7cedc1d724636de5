import type { WidgetSnapshot } from '@/schemas/widget-snapshot';
import type {
  Clock,
  FeedbackService,
  LinkService,
  Unsubscribe,
  WidgetService,
} from '@/services/system';

/** Runs `offsetMs` ahead of `getBaseTime`, which a test can keep constant. */
export class ClockFake implements Clock {
  offsetMs = 0;
  private readonly getBaseTime: () => number;

  constructor(getBaseTime: () => number) {
    this.getBaseTime = getBaseTime;
  }

  getNow(): number {
    return this.getBaseTime() + this.offsetMs;
  }

  advanceClock(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}

export class EventSourceFake<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitEvent(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}

export class LinksFake extends EventSourceFake<string> implements LinkService {
  initialUrl: string | null = null;
  subscriptionSettingsOpenCount = 0;

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  async openSubscriptionSettings(): Promise<void> {
    this.subscriptionSettingsOpenCount++;
  }
}

export class FeedbackFake implements FeedbackService {
  clickCount = 0;
  hapticTickCount = 0;

  playClick(): void {
    this.clickCount++;
  }

  triggerHapticTick(): void {
    this.hapticTickCount++;
  }
}

export class WidgetFake implements WidgetService {
  snapshot: WidgetSnapshot | null = null;

  async writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshot = snapshot;
  }
}
