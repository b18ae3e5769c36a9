export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface TreatmentReminder {
  treatmentId: string;
  hiveId: string;
  hiveName: string;
  product: string;
  fireAt: Date;
}

/**
 * Local notifications. The id of a reminder is its `hiveId`, or its `treatmentId` for a treatment,
 * so scheduling again replaces the previous one and an id can be recorded before it is scheduled.
 */
export interface ReminderScheduler {
  /** Resolves to null, scheduling nothing, without permission or when `fireAt` has passed. */
  schedule(hiveId: string, hiveName: string, fireAt: Date): Promise<string | null>;
  /** Resolves like `schedule`. */
  scheduleTreatmentReminder(reminder: TreatmentReminder): Promise<string | null>;
  /** Also dismisses the notification if it was delivered. An unknown `id` is ignored. */
  cancel(id: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Also reports, once, the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToReminderTaps(listener: (hiveId: string) => void): () => void;
}
