import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View, type ListRenderItem } from 'react-native';

import { HiveRow } from './HiveRow';
import { NoMatchingHives } from './NoMatchingHives';
import { YardHeading } from './YardHeading';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { useSettings } from '../../context/SettingsProvider';
import { useToday } from '../../context/TodayProvider';
import {
  applyFilters,
  groupByYard,
  MIN_HIVES_FOR_FILTER,
  MIN_HIVES_FOR_SEARCH,
  searchHives,
  type ApiaryFilter,
  type FlaggedHive,
  type YardGroup,
} from '../../domain/apiary';
import { listHiveFlags, type HiveSummary } from '../../domain/hiveFlags';
import { useTheme } from '../../theme/ThemeProvider';
import { useStartInspection } from '../shared/useStartInspection';

type ListItem = FlaggedHive | YardGroup<FlaggedHive>;

const FIRST_SCREEN_ITEM_COUNT = 6;
const ITEM_COUNT_BELOW_FILTER = 5;

const FILTERS: { value: ApiaryFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'due', label: 'Due' },
  { value: 'attention', label: 'Attention' },
];

interface HiveListProps {
  hives: HiveSummary[];
  banners: ReactNode;
}

export function HiveList({ hives, banners }: HiveListProps): ReactNode {
  const { tw } = useTheme();
  const today = useToday();
  const { miteThreshold } = useSettings();
  const { startInspection, draftPrompt } = useStartInspection();
  const [selectedFilter, setSelectedFilter] = useState<ApiaryFilter>('all');
  const [searchText, setSearchText] = useState('');

  // A control that disappears with the hive count must stop hiding hives.
  const hasFilter = hives.length >= MIN_HIVES_FOR_FILTER;
  const hasSearch = hives.length >= MIN_HIVES_FOR_SEARCH;
  const filter = hasFilter ? selectedFilter : 'all';
  const searchQuery = hasSearch ? searchText : '';

  const flaggedHives = useMemo(
    () => hives.map((hive) => ({ ...hive, flags: listHiveFlags(hive, today, miteThreshold) })),
    [hives, miteThreshold, today],
  );
  const hivesByFilter = useMemo(
    () => applyFilters(searchHives(flaggedHives, searchQuery), today),
    [flaggedHives, searchQuery, today],
  );
  const hasYards = hives.some(({ yardId }) => yardId !== null);
  const items = useMemo<ListItem[]>(
    () =>
      hasYards
        ? groupByYard(hivesByFilter[filter]).flatMap((group) => [group, ...group.hives])
        : hivesByFilter[filter],
    [filter, hasYards, hivesByFilter],
  );

  // After a change of filter or search, the first screenful is painted before the rows below it.
  const criteria = `${filter}:${searchQuery}`;
  const visibleItems =
    useDeferredValue(criteria) === criteria ? items : items.slice(0, ITEM_COUNT_BELOW_FILTER);

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      'hives' in item ? (
        <YardHeading group={item} />
      ) : (
        <HiveRow hive={item} onInspect={startInspection} />
      ),
    [startInspection],
  );

  const listHeader = (
    <View style={tw.style('gap-2', !hasYards && 'pb-2')}>
      {banners}
      {hasSearch && (
        <TextField
          label="Search hives"
          placeholder="Search hives"
          isLabelHidden
          icon="text-search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
          action={
            searchText !== '' && (
              <IconButton icon="close" label="Clear search" onPress={() => setSearchText('')} />
            )
          }
        />
      )}
      {hasFilter && (
        <SegmentedControl
          label="Filter hives"
          isLabelHidden
          options={FILTERS.map(({ value, label }) => ({
            value,
            label: `${label} ${hivesByFilter[value].length}`,
          }))}
          value={filter}
          onChange={setSelectedFilter}
        />
      )}
    </View>
  );

  return (
    <>
      <List
        data={visibleItems}
        initialNumToRender={FIRST_SCREEN_ITEM_COUNT}
        renderItem={renderItem}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<NoMatchingHives filter={filter} searchQuery={searchQuery} />}
      />
      {draftPrompt}
    </>
  );
}
