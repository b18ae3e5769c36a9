import type { ReactNode } from 'react';

import { bindNumberField, changeInspection, type FormControls } from './formControls';
import { MiteResult } from './MiteResult';
import { RowGroup } from '../../components/Card';
import { ChoiceGroup, createOptions } from '../../components/form/ChoiceGroup';
import { StepperRow } from '../../components/form/StepperRow';
import { setVarroaMethod } from '../../domain/inspection';
import { VARROA_METHOD_LABELS } from '../../domain/labels';
import { VARROA_METHODS } from '../../domain/types';
import { DEFAULT_SAMPLE_SIZE, requiresMiteCount, requiresSampleSize } from '../../domain/varroa';

const METHOD_OPTIONS = createOptions(VARROA_METHODS, VARROA_METHOD_LABELS);

export function VarroaFields({
  label,
  controls,
}: {
  label: string;
  controls: FormControls;
}): ReactNode {
  const { inspection } = controls.form;
  const { varroaMethod } = inspection;
  return (
    <>
      <ChoiceGroup
        label={label}
        variant="row"
        columnCount={2}
        options={METHOD_OPTIONS}
        value={varroaMethod}
        onChange={(method) =>
          controls.applyChoice(changeInspection((current) => setVarroaMethod(current, method)))
        }
        error={controls.errors.varroaMethod}
      />
      {requiresMiteCount(varroaMethod) && (
        <>
          <RowGroup>
            <StepperRow {...bindNumberField(controls, 'mitesCounted', 0)} />
            {requiresSampleSize(varroaMethod) && (
              <StepperRow {...bindNumberField(controls, 'sampleSize', DEFAULT_SAMPLE_SIZE)} />
            )}
          </RowGroup>
          <MiteResult count={inspection} />
        </>
      )}
    </>
  );
}
