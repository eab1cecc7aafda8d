import type { WeeklyReminder } from '../../domain/routine/reminders';

export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Prompts if the user has not decided yet, and returns whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces any scheduled reminder that has the same id. */
  schedule(reminders: WeeklyReminder[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports taps on a reminder, including one that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: () => void): () => void;
}
