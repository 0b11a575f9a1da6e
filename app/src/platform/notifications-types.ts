export interface ReminderText {
  title: string;
  body: string;
  /** The button that logs a drink. */
  action: string;
  /** The name of this kind of notification in the system's settings. */
  channel: string;
}

export interface Notifications {
  isAllowed(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Leaves exactly these reminders pending. */
  schedule(moments: readonly Date[], text: ReminderText): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. One tap may be reported twice, with the same id. */
  onAddDrink(listener: (id: string) => void): () => void;
}
