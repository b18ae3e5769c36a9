import { useState } from 'react';

import type { ChartSelection } from '../../components/charts/TrendChart';
import { useToday } from '../../context/TodayProvider';
import { formatDate } from '../../domain/formatting';
import type { CalendarDate } from '../../domain/types';

interface DatedVisit {
  inspectedOn: CalendarDate;
}

/** The latest visit is selected until the user touches a chart, and again after a reload. */
export function useChartSelection(visits: readonly DatedVisit[]): {
  selection: ChartSelection;
  dateLabels: string[];
} {
  const today = useToday();
  const [touchedVisit, setTouchedVisit] = useState<DatedVisit>();
  const touchedIndex = visits.findIndex((visit) => visit === touchedVisit);
  const dateLabels = visits.map(({ inspectedOn }) => formatDate(inspectedOn, today));
  return {
    dateLabels,
    selection: {
      selectedIndex: touchedIndex === -1 ? visits.length - 1 : touchedIndex,
      touchedDate: dateLabels[touchedIndex],
      onSelectIndex: (index) => setTouchedVisit(visits[index]),
    },
  };
}
