/** The horizontal distance from a hexagon's centre to its side, per unit of radius. */
export const HEXAGON_APOTHEM = Math.sqrt(3) / 2;

/** SVG path data for a hexagon that starts at its top vertex and runs clockwise. */
export function createHexagonPath(centerX: number, centerY: number, radius: number): string {
  const vertices = [0, 1, 2, 3, 4, 5].map((index) => {
    const angle = (index * Math.PI) / 3;
    return `${(centerX + radius * Math.sin(angle)).toFixed(2)} ${(centerY - radius * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}
