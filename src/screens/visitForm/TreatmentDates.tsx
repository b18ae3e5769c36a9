import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { IconButton } from '../../components/IconButton';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { useToday } from '../../context/TodayProvider';
import { countDaysBetween } from '../../domain/dates';
import { formatCount, formatDate, joinDetails } from '../../domain/formatting';
import { NO_END_DATE, TREATMENT_FIELD_LABELS } from '../../domain/labels';
import { hasFutureEndDate, moveTreatment, setEndDate } from '../../domain/treatment';
import type { CalendarDate, Treatment } from '../../domain/types';
import { useTheme } from '../../theme/ThemeProvider';
import { DatePicker } from '../shared/Pickers';

function describeEndDate({ startDate, endDate }: Treatment, today: CalendarDate): string {
  if (endDate === null) return NO_END_DATE;
  const dayCount = countDaysBetween(startDate, endDate);
  return joinDetails([
    formatDate(endDate, today, 'medium'),
    dayCount > 0 && formatCount(dayCount, 'day'),
  ]);
}

interface TreatmentDatesProps {
  treatment: Treatment;
  onChange: Dispatch<SetStateAction<Treatment>>;
  error?: string;
}

export function TreatmentDates({ treatment, onChange, error }: TreatmentDatesProps): ReactNode {
  const { tw } = useTheme();
  const today = useToday();
  const [openPicker, setOpenPicker] = useState<'startDate' | 'endDate' | null>(null);
  const { startDate, endDate, hasReminder } = treatment;
  const [userEndDate, setUserEndDate] = useState(endDate);

  /** An end date that the user did not set came from a recalled duration, so it follows the start. */
  function changeStartDate(date: CalendarDate): void {
    onChange((current) =>
      current.endDate === userEndDate
        ? { ...current, startDate: date }
        : moveTreatment(current, date, today),
    );
  }

  function changeEndDate(date: CalendarDate | null): void {
    setUserEndDate(date);
    onChange((current) => setEndDate(current, date, today));
  }

  return (
    <Field error={error}>
      <RowGroup>
        <ListRow
          icon="calendar-start"
          title={TREATMENT_FIELD_LABELS.startDate}
          detail={formatDate(startDate, today, 'medium')}
          onPress={() => setOpenPicker('startDate')}
        />
        <View style={tw.style('flex-row items-center', endDate !== null && '-mr-4')}>
          <View style={tw`flex-1`}>
            <ListRow
              icon="calendar-end"
              title={TREATMENT_FIELD_LABELS.endDate}
              detail={describeEndDate(treatment, today)}
              trailingIcon={endDate === null ? undefined : null}
              onPress={() => setOpenPicker('endDate')}
            />
          </View>
          {endDate !== null && (
            <IconButton icon="close" label="Clear end date" onPress={() => changeEndDate(null)} />
          )}
        </View>
        {hasFutureEndDate(treatment, today) && (
          <SwitchRow
            icon="bell-outline"
            title="Remind me"
            detail="On the end date"
            isOn={hasReminder}
            onChange={(isOn) => onChange((current) => ({ ...current, hasReminder: isOn }))}
          />
        )}
      </RowGroup>
      {openPicker === 'startDate' && (
        <DatePicker
          title={TREATMENT_FIELD_LABELS.startDate}
          date={startDate}
          onPick={changeStartDate}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'endDate' && (
        <DatePicker
          title={TREATMENT_FIELD_LABELS.endDate}
          date={endDate ?? startDate}
          minDate={startDate}
          onPick={changeEndDate}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </Field>
  );
}
