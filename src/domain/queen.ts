export type MarkingColor = 'white' | 'yellow' | 'red' | 'green' | 'blue';

/** The international marking code, which repeats every five years. */
export function getMarkingColor(queenYear: number): MarkingColor {
  switch (queenYear % 5) {
    case 1:
      return 'white';
    case 2:
      return 'yellow';
    case 3:
      return 'red';
    case 4:
      return 'green';
    default:
      return 'blue';
  }
}

export function describeQueen(queenYear: number): string {
  return `${queenYear} queen (${getMarkingColor(queenYear)})`;
}
