import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { createHexagonPath, HEXAGON_APOTHEM } from './hexagon';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';

/** The distance between cells, relative to cells that touch. */
const CELL_SPACING = 1.2;

interface CombProps {
  /** One string per row: `x` is a filled cell and `o` an empty one. A character is half a cell wide. */
  rows: readonly string[];
  cellRadius: number;
  color: ColorName;
}

export const Comb = memo(function Comb({ rows, cellRadius, color }: CombProps): ReactNode {
  const { colors } = useTheme();
  const gridRadius = cellRadius * CELL_SPACING;
  const columnWidth = gridRadius * HEXAGON_APOTHEM;
  const rowHeight = gridRadius * 1.5;
  const strokeWidth = Math.max(1, cellRadius / 8);

  function createCellPaths(symbol: string, radius: number): string {
    return rows
      .flatMap((row, rowIndex) =>
        Array.from(row, (cell, columnIndex) =>
          cell === symbol
            ? createHexagonPath(
                (columnIndex + 1) * columnWidth,
                gridRadius + rowIndex * rowHeight,
                radius,
              )
            : '',
        ),
      )
      .join('');
  }

  return (
    <Svg
      aria-hidden
      width={(Math.max(...rows.map((row) => row.length)) + 1) * columnWidth}
      height={gridRadius * 2 + (rows.length - 1) * rowHeight}
    >
      <Path d={createCellPaths('x', cellRadius)} fill={colors[color]} />
      <Path
        d={createCellPaths('o', cellRadius - strokeWidth / 2)}
        fill="none"
        stroke={colors.outline}
        strokeOpacity={0.7}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
