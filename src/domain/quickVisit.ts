import { groupByYard, type NamedHive } from './apiary';
import { formatCount } from './formatting';
import type { Inspection } from './types';
import { requiresMiteCount } from './varroa';

const MAX_LISTED_NAMES = 4;

/** A mite count and a harvest are measured per hive, so they cannot be copied to several. */
export function hasMeasurement(visit: Inspection): boolean {
  return visit.harvestKg !== null || requiresMiteCount(visit.varroaMethod);
}

export function validateQuickVisit(visit: Inspection, hiveCount: number): string | undefined {
  if (hasMeasurement(visit)) {
    return hiveCount > 1
      ? 'A mite count or harvest is for one hive. Clear it, or choose one hive.'
      : undefined;
  }
  const hasEntry =
    visit.feedings.length > 0 || visit.treatments.length > 0 || visit.notes.trim() !== '';
  return hasEntry
    ? undefined
    : 'Add something to record, such as a feeding, a treatment or a note.';
}

export function describeWholeYard(yardName: string): string {
  return `All of ${yardName}`;
}

export function describeSelection(
  hives: readonly NamedHive[],
  hiveIds: readonly string[],
): { title: string; detail?: string } {
  const selectedIds = new Set(hiveIds);
  const selectedHives = hives.filter(({ id }) => selectedIds.has(id));
  const [firstHive] = selectedHives;
  if (firstHive && selectedHives.length === 1)
    return { title: firstHive.name, detail: firstHive.yardName ?? undefined };

  const wholeYard = groupByYard(hives).find(
    (group) =>
      group.yardId !== null &&
      group.hives.length === selectedIds.size &&
      group.hives.every(({ id }) => selectedIds.has(id)),
  );
  const names = selectedHives
    .slice(0, MAX_LISTED_NAMES)
    .map(({ name }) => name)
    .join(', ');
  const unlistedCount = selectedHives.length - MAX_LISTED_NAMES;
  return {
    title: wholeYard
      ? describeWholeYard(wholeYard.name)
      : formatCount(selectedHives.length, 'hive'),
    detail: unlistedCount > 0 ? `${names} and ${unlistedCount} more` : names,
  };
}
