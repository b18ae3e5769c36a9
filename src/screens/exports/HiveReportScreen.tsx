import { useState, type ReactNode } from 'react';

import { ChoiceGroup } from '../../components/form/ChoiceGroup';
import { HexagonIcon } from '../../components/illustrations/HexagonIcon';
import { MessageView } from '../../components/MessageView';
import { ScrollBody } from '../../components/ScrollBody';
import { useServices } from '../../context/DependencyContext';
import { getHive } from '../../db/hiveRepository';
import { listVisitYears } from '../../db/reportRepository';
import { SCREEN_TITLES } from '../../domain/labels';
import { useInitialQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { exportHiveReport } from '../../services/exportService';
import { FileTaskScreen } from '../shared/FileTaskScreen';
import { ALL, createYearOptions, toFilterValue, type FilterChoice } from '../shared/filterOptions';
import { createPdfActions } from '../shared/pdfActions';
import { PendingScreen } from '../shared/PendingRoutes';

const TITLE = SCREEN_TITLES.hiveReport;

export function HiveReportScreen({ route }: ScreenProps<'HiveReport'>): ReactNode {
  const { hiveId } = route.params;
  const services = useServices();
  const [selectedYear, setSelectedYear] = useState<FilterChoice<number>>();
  const query = useInitialQuery((sql) =>
    Promise.all([getHive(sql, hiveId), listVisitYears(sql, hiveId)]),
  );
  if (!query.data) return <PendingScreen title={TITLE} query={query} />;
  const [hive, years] = query.data;
  const year = selectedYear ?? years[0] ?? ALL;
  const { shareAction, printAction } = createPdfActions(services.fileAccess, () =>
    exportHiveReport(services, hiveId, toFilterValue(year)),
  );

  return (
    <FileTaskScreen title={TITLE} primaryAction={shareAction} secondaryAction={printAction}>
      <ScrollBody>
        <ChoiceGroup
          label="Period"
          variant="tile"
          columnCount={3}
          options={createYearOptions(years)}
          value={year}
          onChange={setSelectedYear}
        />
        <MessageView
          illustration={<HexagonIcon name="file-chart-outline" />}
          title={hive.name}
          message="A record card for paper, with both charts and a line for each visit."
        />
      </ScrollBody>
    </FileTaskScreen>
  );
}
