import type { ReactNode } from 'react';

import { toCalendarDate } from '../../src/domain/dates';
import { formatDate, formatTime } from '../../src/domain/formatting';
import type { FakeReminder } from '../standIns/FakeReminderScheduler';

export function formatInstant(instant: Date): string {
  return `${formatDate(toCalendarDate(instant), null, 'medium')} at ${formatTime(instant.toISOString())}`;
}

interface ReminderListProps {
  title: string;
  reminders: FakeReminder[];
  onTap: (reminder: FakeReminder) => void;
}

export function ReminderList({ title, reminders, onTap }: ReminderListProps): ReactNode {
  return (
    <section aria-label={title}>
      <h3>{title}</h3>
      {reminders.length === 0 && <p>None</p>}
      <ul>
        {reminders.map((reminder) => (
          <li key={reminder.id}>
            <button type="button" className="reminder" onClick={() => onTap(reminder)}>
              {reminder.title}
              <small>{formatInstant(reminder.fireAt)}</small>
            </button>
          </li>
        ))}
      </ul>
    </section>
  );
}
