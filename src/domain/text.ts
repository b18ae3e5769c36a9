import { formatCount } from './formatting';
import { TEXT_LIMITS } from './limits';

const naturalCollator = new Intl.Collator(undefined, { numeric: true });

// SQLite truncates text at NUL, and an unpaired surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Two names are the same name when their keys are equal. */
export function createNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/\u200B/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Sorts a copy in natural order: "Hive 2" precedes "Hive 10". */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => naturalCollator.compare(left.name, right.name));
}

/** Surrounding whitespace is not counted, because it is trimmed before saving. */
export function validateText(text: string, maxLength: number): string | undefined {
  if (UNSTORABLE_CHARACTER.test(text)) {
    return "This text contains a character that can't be saved. Try typing it again.";
  }
  const excessLength = Array.from(text.trim()).length - maxLength;
  return excessLength > 0
    ? `Too long by ${formatCount(excessLength, 'character')}. The limit is ${maxLength}.`
    : undefined;
}

export function validateName(
  name: string,
  subject: 'hive' | 'yard',
  others: readonly { name: string }[] = [],
): string | undefined {
  const nameKey = createNameKey(name);
  if (nameKey === '') return `Enter a name for the ${subject}.`;
  const duplicate = others.find((other) => createNameKey(other.name) === nameKey);
  if (duplicate) return `You already have a ${subject} called ${duplicate.name}.`;
  return validateText(name, TEXT_LIMITS.name);
}
