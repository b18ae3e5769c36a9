import { useState, type ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useSettings } from '../../context/SettingsProvider';
import { toLocalInstant } from '../../domain/dates';
import { formatTimeOfDay } from '../../domain/formatting';
import { ACTION_LABELS } from '../../domain/labels';
import type { Settings } from '../../domain/types';
import { useAlertStatus } from '../../hooks/useAlertStatus';
import type { NotificationPermission } from '../../services/reminderScheduler';
import type { Topic } from '../../theme/palette';
import { Picker } from '../shared/Pickers';

/** The picker needs a date. This one has no daylight saving change, so every time exists on it. */
const PICKER_DATE = '2024-01-15';
const REMINDER_TIME = 'Reminder time';

const PERMISSION_ROWS: Record<
  NotificationPermission,
  { icon: IconName; title: string; topic?: Topic }
> = {
  granted: { icon: 'bell-check-outline', title: 'Notifications allowed' },
  denied: { icon: 'bell-off-outline', title: 'Notifications are off', topic: 'danger' },
  undetermined: { icon: 'bell-outline', title: 'Notifications not set up' },
};

export function ReminderRows({
  onChange,
}: {
  onChange: (changes: Partial<Settings>) => void;
}): ReactNode {
  const { reminderHour, reminderMinute } = useSettings();
  const { permission, openSettings, requestPermission } = useAlertStatus();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="clock-outline"
          title={REMINDER_TIME}
          detail={formatTimeOfDay(reminderHour, reminderMinute)}
          onPress={() => setIsPickerOpen(true)}
        />
        <ListRow
          {...PERMISSION_ROWS[permission ?? 'undetermined']}
          detail="Open system settings"
          trailingIcon="open-in-new"
          onPress={openSettings}
        />
        {/* iOS has no notification switch for the app until the app has asked once. */}
        {permission === 'undetermined' && (
          <ListRow
            icon="bell-plus-outline"
            title={ACTION_LABELS.allowAlerts}
            onPress={requestPermission}
          />
        )}
      </RowGroup>
      {isPickerOpen && (
        <Picker
          title={REMINDER_TIME}
          mode="time"
          value={toLocalInstant(PICKER_DATE, reminderHour, reminderMinute)}
          onConfirm={(time) => {
            setIsPickerOpen(false);
            onChange({ reminderHour: time.getHours(), reminderMinute: time.getMinutes() });
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
