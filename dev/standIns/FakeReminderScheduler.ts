import { formatNextCheckReminder, formatTreatmentReminder } from '../../src/domain/reminderPlan';
import type {
  NotificationPermission,
  ReminderScheduler,
  TreatmentReminder,
} from '../../src/services/reminderScheduler';

export interface FakeReminder {
  id: string;
  hiveId: string;
  title: string;
  fireAt: Date;
}

/** An in-memory scheduler with a clock of its own, for the preview and the tests. */
export class FakeReminderScheduler implements ReminderScheduler {
  permission: NotificationPermission = 'undetermined';
  /** What the user answers when the app asks for permission. */
  promptAnswer: NotificationPermission = 'granted';
  promptCount = 0;
  /** Makes scheduling and cancelling reject. */
  isFailing = false;
  clockOffsetMs = 0;

  private readonly getBaseTime: () => number;
  private readonly pending = new Map<string, FakeReminder>();
  private readonly delivered = new Map<string, FakeReminder>();
  private readonly changeListeners = new Set<() => void>();
  private tapListener: ((hiveId: string) => void) | null = null;
  private launchHiveId: string | null = null;

  /** `getBaseTime` returns the epoch milliseconds to which the clock offset is added. */
  constructor(getBaseTime: () => number) {
    this.getBaseTime = getBaseTime;
  }

  schedule(hiveId: string, hiveName: string, fireAt: Date): Promise<string | null> {
    return this.addReminder({
      id: hiveId,
      hiveId,
      title: formatNextCheckReminder(hiveName),
      fireAt,
    });
  }

  scheduleTreatmentReminder({
    treatmentId,
    hiveId,
    hiveName,
    product,
    fireAt,
  }: TreatmentReminder): Promise<string | null> {
    return this.addReminder({
      id: treatmentId,
      hiveId,
      title: formatTreatmentReminder(hiveName, product),
      fireAt,
    });
  }

  cancel(id: string): Promise<void> {
    if (this.isFailing) return Promise.reject(new Error(`Simulated failure to cancel id ${id}`));
    this.pending.delete(id);
    this.delivered.delete(id);
    this.notifyListeners();
    return Promise.resolve();
  }

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<NotificationPermission> {
    this.promptCount += 1;
    if (this.permission === 'undetermined') this.setPermission(this.promptAnswer);
    return this.getPermission();
  }

  subscribeToReminderTaps(listener: (hiveId: string) => void): () => void {
    this.tapListener = listener;
    if (this.launchHiveId !== null) listener(this.launchHiveId);
    this.launchHiveId = null;
    return () => {
      this.tapListener = null;
    };
  }

  getCurrentTime(): Date {
    return new Date(this.getBaseTime() + this.clockOffsetMs);
  }

  /** Delivers and returns the reminders that have fallen due. */
  advanceClock(durationMs: number): FakeReminder[] {
    this.clockOffsetMs += durationMs;
    const dueReminders = this.listPending().filter(({ fireAt }) => fireAt <= this.getCurrentTime());
    for (const reminder of dueReminders) {
      this.pending.delete(reminder.id);
      this.delivered.set(reminder.id, reminder);
    }
    this.notifyListeners();
    return dueReminders;
  }

  setPermission(permission: NotificationPermission): void {
    this.permission = permission;
    this.notifyListeners();
  }

  /** With no subscriber, the tap is kept as the one that launches the app. */
  tapReminder({ id, hiveId }: FakeReminder): void {
    this.delivered.delete(id);
    if (this.tapListener) this.tapListener(hiveId);
    else this.launchHiveId = hiveId;
    this.notifyListeners();
  }

  /** Soonest first. */
  listPending(): FakeReminder[] {
    return [...this.pending.values()].sort(
      (left, right) => left.fireAt.getTime() - right.fireAt.getTime(),
    );
  }

  listDelivered(): FakeReminder[] {
    return [...this.delivered.values()];
  }

  subscribeToChanges(listener: () => void): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  private addReminder(reminder: FakeReminder): Promise<string | null> {
    if (this.isFailing)
      return Promise.reject(new Error(`Simulated failure to schedule id ${reminder.id}`));
    const canSchedule = this.permission === 'granted' && reminder.fireAt > this.getCurrentTime();
    if (canSchedule) this.pending.set(reminder.id, reminder);
    else this.pending.delete(reminder.id);
    this.notifyListeners();
    return Promise.resolve(canSchedule ? reminder.id : null);
  }

  private notifyListeners(): void {
    this.changeListeners.forEach((listener) => listener());
  }
}
