export interface ScheduledNotification {
  /** Milliseconds since the epoch. Delivery may be some minutes later. */
  timestamp: number;
  title: string;
  body: string;
}

export interface Notifications {
  /** Shows the system's prompt if it has not been answered yet. Resolves to whether it is allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces all pending notifications. */
  scheduleNotifications(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Removes pending and displayed notifications. */
  removeNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}
