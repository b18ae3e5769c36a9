import type { ReactNode } from 'react';

import { Comb } from './Comb';
import { useTheme } from '../../theme/ThemeProvider';

const ROWS = [' o x ', 'x x x', ' x o '];

export function BrandComb(): ReactNode {
  const { isNarrow } = useTheme();
  return <Comb rows={ROWS} cellRadius={isNarrow ? 22 : 30} color="brand" />;
}
