import type { ReactNode } from 'react';

import { FrameField } from './FrameField';
import type { StepProps } from './stepProps';
import { ChoiceGroup, createOptions } from '../../../components/form/ChoiceGroup';
import { Comb } from '../../../components/illustrations/Comb';
import { BROOD_PATTERN_LABELS } from '../../../domain/labels';
import { BROOD_PATTERNS, type BroodPattern } from '../../../domain/types';
import { changeFields } from '../../visitForm/formControls';

const PATTERNS: Record<BroodPattern, { hint: string; rows: string[] }> = {
  solid: {
    hint: 'Few empty cells',
    rows: ['x x x x x x', ' x x x x x x', 'x x x x x x', ' x x x x x x'],
  },
  spotty: {
    hint: 'Scattered gaps',
    rows: ['x o x x o x', ' o x o x x o', 'x x o x o x', ' x o x x o x'],
  },
  patchy: {
    hint: 'Separate clumps',
    rows: ['x x o o o o', ' x x o o x x', 'x o o o x x', ' o o o o x o'],
  },
  none: { hint: 'No brood', rows: ['o o o o o o', ' o o o o o o', 'o o o o o o', ' o o o o o o'] },
};

const PATTERN_OPTIONS = createOptions(BROOD_PATTERNS, BROOD_PATTERN_LABELS, (pattern) => ({
  hint: PATTERNS[pattern].hint,
  graphic: <Comb rows={PATTERNS[pattern].rows} cellRadius={6.7} color="broodAccent" />,
}));

export function BroodStep({ controls, previous }: StepProps): ReactNode {
  return (
    <>
      <ChoiceGroup
        label="Pattern"
        variant="card"
        columnCount={2}
        options={PATTERN_OPTIONS}
        value={controls.form.inspection.broodPattern}
        onChange={(broodPattern) => controls.applyChoice(changeFields({ broodPattern }))}
        error={controls.errors.broodPattern}
      />
      <FrameField
        controls={controls}
        previous={previous}
        field="broodFrames"
        topic="brood"
        isOptional
      />
    </>
  );
}
