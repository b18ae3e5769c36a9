import type { ChoiceOption } from '../../components/form/ChoiceGroup';
import { ALL_TIME } from '../../domain/labels';

/** The option that applies no filter. A choice group reserves null for no selection. */
export const ALL = 'all';

export type FilterChoice<Value> = Value | typeof ALL;

export function toFilterValue<Value>(choice: FilterChoice<Value>): Value | null {
  return choice === ALL ? null : choice;
}

export function createYearOptions(years: readonly number[]): ChoiceOption<FilterChoice<number>>[] {
  return [
    { value: ALL, label: ALL_TIME },
    ...years.map((year) => ({ value: year, label: String(year) })),
  ];
}
