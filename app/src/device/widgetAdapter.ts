export type WidgetKind = 'revenue' | 'orders' | 'till';

export interface WidgetContent {
  value: string;
  detail: string;
  /** Siri's answer. */
  speech: string;
}

export interface WidgetEntry extends Record<WidgetKind, WidgetContent> {
  updateLabel: string;
}

/** Swift and Kotlin decode this shape. Raise their storage key's version when it changes. */
export interface WidgetSnapshot {
  /** The shop's next midnight by the device's clock, in epoch milliseconds. */
  expiresAt: number;
  beforeExpiry: WidgetEntry;
  afterExpiry: WidgetEntry;
}

/** A locked phone shows this, so it has no client names, phones, plates or amounts. */
export interface OrderActivity {
  title: string;
  orderCount: number;
  orders: { title: string; status: string; link: string }[];
  updateLabel: string;
}

/** An activity is a live activity on iOS and an ongoing notification on Android. */
export interface WidgetAdapter {
  setSnapshot(snapshot: WidgetSnapshot): void;
  /** Null ends the activity. */
  setActivity(activity: OrderActivity | null): void;
  /** Deletes the snapshot and ends the activity. */
  clearContent(): void;
  requestActivityPermission(): Promise<boolean>;
  /** The link of a voice shortcut is queued while the navigator is not mounted. */
  setNavigationReady(isReady: boolean): void;
}
