import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FormDialog } from '../../components/FormDialog';
import { Text } from '../../components/Text';
import { useServices } from '../../context/DependencyContext';
import { useToday } from '../../context/TodayProvider';
import { getHive } from '../../db/hiveRepository';
import { addCalendarDays } from '../../domain/dates';
import { SCREEN_TITLES } from '../../domain/labels';
import type { CalendarDate } from '../../domain/types';
import { useInitialQuery } from '../../hooks/useQuery';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { ScreenProps } from '../../navigation/routes';
import { moveNextCheck } from '../../services/hiveService';
import { IntervalButtons } from '../shared/IntervalButtons';
import { PendingDialog } from '../shared/PendingRoutes';
import { DatePicker } from '../shared/Pickers';

const TITLE = SCREEN_TITLES.nextCheck;

export function NextCheckScreen({ navigation, route }: ScreenProps<'NextCheck'>): ReactNode {
  const { hiveId } = route.params;
  const services = useServices();
  const today = useToday();
  const query = useInitialQuery((sql) => getHive(sql, hiveId));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { runSaveOnce, hasFailed, retrySave } = useSaveAction();
  if (!query.data) return <PendingDialog title={TITLE} query={query} />;
  const { name, nextCheckAt } = query.data;

  function saveNextCheck(date: CalendarDate | null): void {
    runSaveOnce(async () => {
      await moveNextCheck(services, hiveId, date);
      navigation.pop();
    });
  }

  return (
    <>
      <FormDialog
        title={TITLE}
        onCancel={() => navigation.goBack()}
        onRetry={hasFailed ? retrySave : undefined}
      >
        <Text variant="body" color="textMuted">{`When will you next open ${name}?`}</Text>
        <IntervalButtons
          isInDialog
          startDate={today}
          onChoose={(dayCount) => saveNextCheck(addCalendarDays(today, dayCount))}
        />
        <Button
          label="Pick a date"
          icon="calendar-blank-outline"
          variant="secondary"
          onPress={() => setIsPickerOpen(true)}
        />
        {nextCheckAt !== null && (
          <Button
            label="Clear next check"
            icon="bell-off-outline"
            variant="secondary"
            onPress={() => saveNextCheck(null)}
          />
        )}
      </FormDialog>
      {isPickerOpen && (
        <DatePicker
          title={TITLE}
          date={nextCheckAt ?? today}
          minDate={today}
          onPick={saveNextCheck}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
