import type { ReactNode } from 'react';

import { FrameField } from './FrameField';
import type { StepProps } from './stepProps';
import { ChoiceGroup, createOptions } from '../../../components/form/ChoiceGroup';
import { Comb } from '../../../components/illustrations/Comb';
import { INSPECTION_FIELD_LABELS, POLLEN_LEVEL_LABELS } from '../../../domain/labels';
import { POLLEN_LEVELS, type PollenLevel } from '../../../domain/types';
import { changeFields } from '../../visitForm/formControls';

const POLLEN_ROWS: Record<PollenLevel, string[]> = {
  none: ['o o', ' o'],
  low: ['o o', ' x'],
  adequate: ['x o', ' x'],
  plenty: ['x x', ' x'],
};

const POLLEN_OPTIONS = createOptions(POLLEN_LEVELS, POLLEN_LEVEL_LABELS, (level) => ({
  graphic: <Comb rows={POLLEN_ROWS[level]} cellRadius={6.5} color="honeyAccent" />,
}));

export function StoresStep({ controls, previous }: StepProps): ReactNode {
  return (
    <>
      <FrameField controls={controls} previous={previous} field="honeyFrames" topic="honey" />
      <ChoiceGroup
        label={INSPECTION_FIELD_LABELS.pollenLevel}
        variant="row"
        columnCount={2}
        options={POLLEN_OPTIONS}
        value={controls.form.inspection.pollenLevel}
        onChange={(pollenLevel) => controls.applyChoice(changeFields({ pollenLevel }))}
        onClear={() => controls.applyEdit(changeFields({ pollenLevel: null }))}
      />
    </>
  );
}
