import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceGroup } from '../../components/form/ChoiceGroup';
import { useToday } from '../../context/TodayProvider';
import { getYear } from '../../domain/dates';
import { getMarkingColor } from '../../domain/queen';
import { MARKING_COLORS } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';

/** One cycle of marking colours, which is also a queen's longest usual life. */
const QUEEN_AGES = [4, 3, 2, 1, 0];

interface QueenYearFieldProps {
  /** Stays selectable even when it is older than the years on offer. */
  savedYear: number | null;
  year: number | null;
  onChange: (year: number | null) => void;
}

export function QueenYearField({ savedYear, year, onChange }: QueenYearFieldProps): ReactNode {
  const { tw } = useTheme();
  const currentYear = getYear(useToday());
  const recentYears = QUEEN_AGES.map((age) => currentYear - age);
  const years =
    savedYear === null || recentYears.includes(savedYear)
      ? recentYears
      : [savedYear, ...recentYears];
  const options = years.map((value) => {
    const markingColor = getMarkingColor(value);
    return {
      value,
      label: String(value),
      hint: markingColor,
      graphic: (
        <View
          style={[
            tw`mb-0.5 mt-1.5 h-4 w-4 rounded-full border border-outline`,
            { backgroundColor: MARKING_COLORS[markingColor] },
          ]}
        />
      ),
    };
  });
  return (
    <ChoiceGroup
      label="Queen's year"
      isOptional
      variant="chip"
      columnCount={5}
      options={options}
      value={year}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}
