import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from '../../src/components/IconButton';
import { Text } from '../../src/components/Text';
import { useTheme } from '../../src/theme/ThemeProvider';

const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 6;
const CELL_WIDTH = { width: `${100 / DAYS_PER_WEEK}%` } as const;

interface CalendarProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

export function Calendar({ value, minimumDate, maximumDate, onChange }: CalendarProps): ReactNode {
  const { tw } = useTheme();
  const [month, setMonth] = useState(() => startOfMonth(value));
  const firstDay = startOfWeek(month, { weekStartsOn: 1 });
  const days = Array.from({ length: DAYS_PER_WEEK * WEEK_COUNT }, (_, index) =>
    addDays(firstDay, index),
  );

  function renderDay(day: Date): ReactNode {
    if (day.getMonth() !== month.getMonth()) return null;
    const isSelected = isSameDay(day, value);
    const isDisabled = day < (minimumDate ?? day) || day > (maximumDate ?? day);
    return (
      <Pressable
        role="radio"
        aria-checked={isSelected}
        aria-label={day.toLocaleDateString(undefined, { dateStyle: 'long' })}
        disabled={isDisabled}
        onPress={() => onChange(day)}
        style={tw.style(
          'h-11 items-center justify-center rounded-full',
          isSelected && 'bg-primary',
          isDisabled && 'opacity-30',
        )}
      >
        <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'}>
          {day.getDate()}
        </Text>
      </Pressable>
    );
  }

  return (
    <View testID="system-picker">
      <View style={tw`flex-row items-center justify-between`}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="label" classes="shrink text-center">
          {month.toLocaleDateString(undefined, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={tw`flex-row pb-1`}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <Text key={day.getDay()} variant="caption" color="textMuted" classes="flex-1 text-center">
            {day.toLocaleDateString(undefined, { weekday: 'narrow' })}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day" style={tw`flex-row flex-wrap`}>
        {days.map((day) => (
          <View key={day.getTime()} style={[tw`h-11`, CELL_WIDTH]}>
            {renderDay(day)}
          </View>
        ))}
      </View>
    </View>
  );
}
