import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playLightImpact } from '../../components/haptics';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../context/TodayProvider';
import { addCalendarDays } from '../../domain/dates';
import { formatDate } from '../../domain/formatting';
import { REMINDER_INTERVALS, type CalendarDate, type ReminderDays } from '../../domain/types';
import { useTheme } from '../../theme/ThemeProvider';

interface IntervalButtonsProps {
  startDate: CalendarDate;
  isInDialog?: boolean;
  onChoose: (dayCount: ReminderDays) => void;
}

/** The 3, 7 and 14 day buttons, each with the date that it leads to. */
export function IntervalButtons({
  startDate,
  isInDialog,
  onChoose,
}: IntervalButtonsProps): ReactNode {
  const { tw, isNarrow, isStacked } = useTheme();
  const today = useToday();
  return (
    <View style={tw.style('gap-2', !isStacked && 'flex-row')}>
      {REMINDER_INTERVALS.map((dayCount) => {
        const label = `${dayCount} days`;
        const date = formatDate(
          addCalendarDays(startDate, dayCount),
          today,
          isNarrow ? 'short' : 'medium',
        );
        return (
          <Touchable
            key={dayCount}
            label={`${label}, ${date}`}
            onPress={() => {
              playLightImpact();
              onChoose(dayCount);
            }}
            style={tw.style(
              'items-center justify-center rounded-card bg-primary px-1 py-2',
              isNarrow ? 'min-h-18' : 'min-h-21',
              !isStacked && 'flex-1',
            )}
          >
            <Text variant={isNarrow || isInDialog ? 'title' : 'headline'} color="onPrimary">
              {label}
            </Text>
            <Text variant="caption" color="onPrimary" classes="text-center">
              {date}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
