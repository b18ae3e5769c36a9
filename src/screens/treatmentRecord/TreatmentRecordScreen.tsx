import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { FilterButton } from './FilterButton';
import { TreatmentCard } from './TreatmentCard';
import { HexagonIcon } from '../../components/illustrations/HexagonIcon';
import { List } from '../../components/List';
import { MessageView } from '../../components/MessageView';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useServices } from '../../context/DependencyContext';
import type { SqlExecutor } from '../../db/database';
import { listTreatmentEntries, listTreatmentYears } from '../../db/reportRepository';
import { listYards } from '../../db/yardRepository';
import type { TreatmentEntry } from '../../domain/exports/treatmentRecord';
import { ACTION_LABELS, ALL_HIVES, ALL_TIME, SCREEN_TITLES } from '../../domain/labels';
import type { Yard } from '../../domain/types';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';
import { exportTreatmentCsv, exportTreatmentReport } from '../../services/exportService';
import { useTheme } from '../../theme/ThemeProvider';
import { createSaveTask } from '../shared/fileTasks';
import { FileTaskScreen } from '../shared/FileTaskScreen';
import { ALL, createYearOptions, toFilterValue, type FilterChoice } from '../shared/filterOptions';
import { createPdfActions } from '../shared/pdfActions';
import { PendingScreen } from '../shared/PendingRoutes';

const TITLE = SCREEN_TITLES.treatmentRecord;

const INITIAL_CARD_COUNT = 3;

function loadFilterValues(sql: SqlExecutor): Promise<[number[], Yard[]]> {
  return Promise.all([listTreatmentYears(sql), listYards(sql)]);
}

function renderEntry({ item }: { item: TreatmentEntry }): ReactElement {
  return <TreatmentCard entry={item} />;
}

export function TreatmentRecordScreen(): ReactNode {
  const { tw } = useTheme();
  const services = useServices();
  const [year, setYear] = useState<FilterChoice<number>>(ALL);
  const [yardId, setYardId] = useState<string>(ALL);
  const filter = useMemo(
    () => ({ year: toFilterValue(year), yardId: toFilterValue(yardId) }),
    [yardId, year],
  );
  const filterValues = useQuery(loadFilterValues);
  const entries = usePagedQuery(
    useCallback((sql, page) => listTreatmentEntries(sql, filter, page), [filter]),
  );
  if (!filterValues.data) return <PendingScreen title={TITLE} query={filterValues} />;
  if (!entries.data) return <PendingScreen title={TITLE} query={entries} />;

  const [years, yards] = filterValues.data;
  const hasTreatments = years.length > 0;
  const yearLabel = year === ALL ? ALL_TIME : String(year);
  const yardLabel = yards.find(({ id }) => id === yardId)?.name ?? ALL_HIVES;
  const yardOptions = [
    { value: ALL, label: ALL_HIVES },
    ...yards.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const { shareAction, printAction } = createPdfActions(services.fileAccess, () =>
    exportTreatmentReport(services, filter, { yearLabel, yardLabel }),
  );
  const csvTask = createSaveTask('Spreadsheet', async (onProgress) =>
    services.fileAccess.saveFile(await exportTreatmentCsv(services, filter, onProgress)),
  );

  const filterButtons = (
    <View style={tw`flex-row flex-wrap gap-2 pb-3`}>
      <FilterButton
        title="Year"
        selectedLabel={yearLabel}
        options={createYearOptions(years)}
        value={year}
        onChange={setYear}
      />
      {yards.length > 0 && (
        <FilterButton
          title="Yard"
          selectedLabel={yardLabel}
          options={yardOptions}
          value={yardId}
          onChange={setYardId}
        />
      )}
    </View>
  );
  const emptyView = (
    <MessageView
      illustration={<HexagonIcon name={TOPIC_ICONS.treatment} topic="info" />}
      title={hasTreatments ? 'No treatments here' : 'No treatments yet'}
      message={
        hasTreatments
          ? 'Try another year or yard.'
          : 'Add one during an inspection or a quick visit, and it appears here.'
      }
    />
  );

  return (
    <FileTaskScreen
      title={TITLE}
      isEmpty={entries.data.length === 0}
      primaryAction={shareAction}
      secondaryAction={{
        label: ACTION_LABELS.saveCsv,
        icon: TOPIC_ICONS.spreadsheet,
        task: csvTask,
      }}
      headerAction={printAction}
    >
      <List
        data={entries.data}
        renderItem={renderEntry}
        initialNumToRender={INITIAL_CARD_COUNT}
        onEndReached={entries.loadNextPage}
        ListHeaderComponent={hasTreatments ? filterButtons : null}
        ListEmptyComponent={emptyView}
      />
    </FileTaskScreen>
  );
}
