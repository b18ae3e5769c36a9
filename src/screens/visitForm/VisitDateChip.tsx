import { useState, type ReactNode } from 'react';

import { changeInspection, type FormControls } from './formControls';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDependencies } from '../../context/DependencyContext';
import { useToday } from '../../context/TodayProvider';
import { formatDateOrToday } from '../../domain/formatting';
import { setInspectionDate } from '../../domain/inspection';
import { validateInspectionDate } from '../../domain/inspectionValidation';
import type { CalendarDate } from '../../domain/types';
import { useTheme } from '../../theme/ThemeProvider';
import { DatePicker } from '../shared/Pickers';

export interface VisitDateChipProps extends Pick<FormControls, 'applyEdit'> {
  inspectedOn: CalendarDate;
}

export function VisitDateChip({ inspectedOn, applyEdit }: VisitDateChipProps): ReactNode {
  const { tw, isStacked } = useTheme();
  const { getCurrentTime } = useDependencies();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [error, setError] = useState<string>();
  const label = formatDateOrToday(inspectedOn, today);

  function handlePick(date: CalendarDate): void {
    // The picker's maximum date is not enforced by every Android picker.
    const dateError = validateInspectionDate(date, today);
    setError(dateError);
    if (dateError !== undefined) return;
    const now = getCurrentTime();
    applyEdit(changeInspection((inspection) => setInspectionDate(inspection, date, now)));
  }

  return (
    <>
      <Touchable
        label={`${label}, change date`}
        onPress={() => setIsPickerOpen(true)}
        style={tw`mr-3 max-w-[48%] flex-row items-center gap-1.5 rounded-[28px] bg-surfaceRaised px-4`}
      >
        {!isStacked && <Icon name="calendar-blank-outline" size={20} />}
        <Text variant="captionStrong" classes="shrink">
          {label}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          title="Date of visit"
          date={inspectedOn}
          maxDate={today}
          onPick={handlePick}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {error !== undefined && (
        <Dialog
          icon="calendar-alert"
          topic="danger"
          title="Date not changed"
          message={error}
          onDismiss={() => setError(undefined)}
        >
          <Button label="OK" onPress={() => setError(undefined)} />
        </Dialog>
      )}
    </>
  );
}
