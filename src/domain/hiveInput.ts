import type { FieldErrors } from './fieldErrors';
import { NUMBER_RULES, TEXT_LIMITS } from './limits';
import { validateNumber } from './numbers';
import { validateName, validateText } from './text';
import type { Hive } from './types';

/** The fields of the hive dialog, as entered. */
export interface HiveInput {
  name: string;
  note: string;
  /** Blank for no yard. A name that no yard has creates that yard. */
  yardName: string;
  queenYear: number | null;
}

export function toHiveInput(hive: Partial<Hive> | null): HiveInput {
  return {
    name: hive?.name ?? '',
    note: hive?.note ?? '',
    yardName: hive?.yardName ?? '',
    queenYear: hive?.queenYear ?? null,
  };
}

export function validateHiveInput(
  input: HiveInput,
  otherHives: readonly { name: string }[],
): FieldErrors<keyof HiveInput> {
  return {
    name: validateName(input.name, 'hive', otherHives),
    note: validateText(input.note, TEXT_LIMITS.hiveNote),
    yardName: validateText(input.yardName, TEXT_LIMITS.name),
    queenYear: validateNumber(input.queenYear, NUMBER_RULES.queenYear),
  };
}
