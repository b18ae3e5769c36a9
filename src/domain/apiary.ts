import { groupItems } from './collections';
import { needsAttention, type HiveFlag, type HiveSummary } from './hiveFlags';
import { NO_YARD } from './labels';
import { getDueStatus } from './nextCheck';
import { createNameKey, sortByName } from './text';
import type { CalendarDate, Hive } from './types';

export const MIN_HIVES_FOR_FILTER = 4;
export const MIN_HIVES_FOR_SEARCH = 12;

export type ApiaryFilter = 'all' | 'due' | 'attention';

export interface FlaggedHive extends HiveSummary {
  flags: HiveFlag[];
}

export type NamedHive = Pick<Hive, 'id' | 'name' | 'yardId' | 'yardName'>;

export interface YardGroup<Member> {
  /** A list key. */
  id: string;
  /** Null for the hives that belong to no yard. */
  yardId: string | null;
  name: string;
  hives: Member[];
}

export type RoundHive = Pick<HiveSummary, 'id' | 'name' | 'lastInspectedOn'>;

export function applyFilters(
  hives: FlaggedHive[],
  today: CalendarDate,
): Record<ApiaryFilter, FlaggedHive[]> {
  return {
    all: hives,
    due: hives.filter(
      ({ nextCheckAt }) => nextCheckAt !== null && getDueStatus(nextCheckAt, today) !== 'upcoming',
    ),
    attention: hives.filter(({ flags }) => needsAttention(flags)),
  };
}

/** Ignores accents too, so that "konigin" finds "Königin". */
function createSearchKey(text: string): string {
  return createNameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');
}

export function searchHives<Member extends NamedHive>(hives: Member[], query: string): Member[] {
  const queryKey = createSearchKey(query);
  return queryKey === ''
    ? hives
    : hives.filter(({ name }) => createSearchKey(name).includes(queryKey));
}

/** Yards are in natural order, followed by the hives with no yard. Hives keep their order. */
export function groupByYard<Member extends NamedHive>(
  hives: readonly Member[],
): YardGroup<Member>[] {
  const groups = [...groupItems(hives, ({ yardId }) => yardId)].map(([yardId, members]) => ({
    id: `yard:${yardId}`,
    yardId,
    name: members[0]?.yardName ?? NO_YARD,
    hives: members,
  }));
  return [
    ...sortByName(groups.filter(({ yardId }) => yardId !== null)),
    ...groups.filter(({ yardId }) => yardId === null),
  ];
}

/** The first hive not inspected today that follows `currentHiveId` by name, wrapping around. */
export function findNextHive(
  yardHives: readonly RoundHive[],
  currentHiveId: string,
  today: CalendarDate,
): RoundHive | null {
  const sortedHives = sortByName(yardHives);
  const currentIndex = sortedHives.findIndex(({ id }) => id === currentHiveId);
  const candidates = [
    ...sortedHives.slice(currentIndex + 1),
    ...sortedHives.slice(0, currentIndex),
  ];
  return candidates.find(({ lastInspectedOn }) => lastInspectedOn !== today) ?? null;
}
