import type { ReactNode } from 'react';

import { PreviousNote } from './PreviousNote';
import type { StepProps } from './stepProps';
import { RowGroup } from '../../../components/Card';
import { ChoiceGroup, createOptions } from '../../../components/form/ChoiceGroup';
import { StepperRow } from '../../../components/form/StepperRow';
import { IconBadge } from '../../../components/Icon';
import { QUEEN_STATUS_ICONS } from '../../../components/topicIcons';
import { setQueenStatus } from '../../../domain/inspection';
import { INSPECTION_FIELD_LABELS, QUEEN_STATUS_LABELS } from '../../../domain/labels';
import { QUEEN_STATUSES, type QueenStatus } from '../../../domain/types';
import { bindNumberField, changeInspection } from '../../visitForm/formControls';

const STATUS_HINTS: Partial<Record<QueenStatus, string>> = {
  notFound: 'No queen or eggs, not sure yet',
  queenless: 'Sure that she is gone',
};

const STATUS_OPTIONS = createOptions(QUEEN_STATUSES, QUEEN_STATUS_LABELS, (status) => ({
  hint: STATUS_HINTS[status],
  graphic: <IconBadge name={QUEEN_STATUS_ICONS[status]} topic="brood" />,
}));

export function QueenStep({ controls, previous }: StepProps): ReactNode {
  return (
    <>
      {previous !== null && previous.notes !== '' && <PreviousNote inspection={previous} />}
      <ChoiceGroup
        label={INSPECTION_FIELD_LABELS.queenStatus}
        isLabelHidden
        variant="row"
        columnCount={1}
        options={STATUS_OPTIONS}
        value={controls.form.inspection.queenStatus}
        onChange={(status) =>
          controls.applyChoice(changeInspection((inspection) => setQueenStatus(inspection, status)))
        }
        error={controls.errors.queenStatus}
      />
      <RowGroup>
        <StepperRow {...bindNumberField(controls, 'queenCells', 0)} />
      </RowGroup>
    </>
  );
}
