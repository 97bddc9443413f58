import type { AdjustableClock } from '../AdjustableClock';

interface TimelineEvent {
  at: Date;
  action: () => Promise<unknown>;
}

/** Replays actions in time order, with the clock set to the time of each. */
export class Timeline {
  private readonly events: TimelineEvent[] = [];

  constructor(
    private readonly clock: AdjustableClock,
    private readonly endTime: Date,
  ) {}

  /** Drops an action that is later than `endTime`. Actions with equal times keep their order. */
  addEvent(at: Date, action: TimelineEvent['action']): void {
    if (at <= this.endTime) {
      const previousIndex = this.events.findLastIndex((event) => event.at <= at);
      this.events.splice(previousIndex + 1, 0, { at, action });
    }
  }

  async runEvents(): Promise<void> {
    for (const { at, action } of this.events) {
      this.clock.setTime(at);
      await action();
    }
  }
}
