import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { EditorFrame, type EditorActions } from './EditorFrame';
import { ChoiceGroup, createOptions } from '../../components/form/ChoiceGroup';
import { QuantityControl } from '../../components/form/QuantityControl';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { Icon } from '../../components/Icon';
import { FEEDING_ICONS } from '../../components/topicIcons';
import { getDefaultUnit } from '../../domain/feeding';
import { formatNumber } from '../../domain/formatting';
import { FEEDING_TYPE_LABELS } from '../../domain/labels';
import { NUMBER_RULES } from '../../domain/limits';
import { parseNumber } from '../../domain/numbers';
import { FEEDING_TYPES, FEEDING_UNITS, type Feeding, type FeedingUnit } from '../../domain/types';

const TYPE_OPTIONS = createOptions(FEEDING_TYPES, FEEDING_TYPE_LABELS, (type) => ({
  graphic: <Icon name={FEEDING_ICONS[type]} color="infoAccent" />,
}));
const UNIT_OPTIONS = FEEDING_UNITS.map((unit) => ({ value: unit, label: unit }));
const ONE_TAP_AMOUNTS: Record<FeedingUnit, number[]> = {
  L: [0.5, 1, 2, 3, 5],
  kg: [0.25, 0.5, 1, 2, 2.5],
};

interface FeedingEditorProps extends EditorActions {
  savedFeeding?: Feeding;
  /** Called with each valid state of the form. */
  onChange: (values: Pick<Feeding, 'type' | 'amount' | 'unit'>) => void;
}

export function FeedingEditor({
  savedFeeding,
  onChange,
  onSave,
  ...actions
}: FeedingEditorProps): ReactNode {
  const initialValues = {
    type: savedFeeding?.type ?? null,
    /** Null while the unit is the type's default. */
    chosenUnit:
      savedFeeding && savedFeeding.unit !== getDefaultUnit(savedFeeding.type)
        ? savedFeeding.unit
        : null,
    amountText: savedFeeding ? formatNumber(savedFeeding.amount) : '',
  };
  const [values, setValues] = useState(initialValues);
  const [submitCount, setSubmitCount] = useState(0);
  const { type, chosenUnit, amountText } = values;
  const unit = chosenUnit ?? getDefaultUnit(type ?? 'lightSyrup');
  const amount = parseNumber(amountText, NUMBER_RULES.feedingAmount);
  const validValues =
    type !== null && amount.value !== null ? { type, amount: amount.value, unit } : null;
  const hasSubmitted = submitCount > 0;

  const reportChange = useEffectEvent(() => {
    if (validValues) onChange(validValues);
  });
  useEffect(() => reportChange(), [values]);

  function submitFeeding(): void {
    setSubmitCount((count) => count + 1);
    if (validValues) onSave();
  }

  return (
    <EditorFrame
      {...actions}
      subject="feeding"
      hasChanges={JSON.stringify(values) !== JSON.stringify(initialValues)}
      submitCount={submitCount}
      onSubmit={submitFeeding}
    >
      <ChoiceGroup
        label="Type"
        variant="row"
        columnCount={2}
        options={TYPE_OPTIONS}
        value={type}
        onChange={(nextType) => setValues((current) => ({ ...current, type: nextType }))}
        error={hasSubmitted && type === null ? 'Choose a type of feed.' : undefined}
      />
      <QuantityControl
        label="Amount"
        topic="info"
        unit={unit}
        text={amountText}
        onChangeText={(text) => setValues((current) => ({ ...current, amountText: text }))}
        rule={NUMBER_RULES.feedingAmount}
        initialValue={1}
        oneTapValues={ONE_TAP_AMOUNTS[unit]}
        error={
          amount.error ?? (hasSubmitted && amount.value === null ? 'Enter an amount.' : undefined)
        }
      />
      <SegmentedControl
        label="Unit"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={(nextUnit) => setValues((current) => ({ ...current, chosenUnit: nextUnit }))}
      />
    </EditorFrame>
  );
}
