import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { EditorFrame, type EditorActions } from './EditorFrame';
import { TreatmentDates } from './TreatmentDates';
import { ChoiceGroup } from '../../components/form/ChoiceGroup';
import { Disclosure } from '../../components/form/Disclosure';
import { TextField } from '../../components/form/TextField';
import { LoadStatus } from '../../components/LoadStatus';
import { useToday } from '../../context/TodayProvider';
import { listRecentProducts } from '../../db/treatmentRepository';
import { hasErrors } from '../../domain/fieldErrors';
import { formatCount, joinDetails } from '../../domain/formatting';
import { TREATMENT_FIELD_LABELS } from '../../domain/labels';
import { NUMBER_RULES } from '../../domain/limits';
import { parseNumber } from '../../domain/numbers';
import { applyRecentProduct, trimTreatment, validateTreatment } from '../../domain/treatment';
import type { Treatment } from '../../domain/types';
import { useInitialQuery } from '../../hooks/useQuery';

interface TreatmentEditorProps extends EditorActions {
  initialTreatment: Treatment;
  /** Called with each valid state of the form. */
  onChange: (treatment: Treatment) => void;
}

export function TreatmentEditor({
  initialTreatment,
  onChange,
  onSave,
  ...actions
}: TreatmentEditorProps): ReactNode {
  const today = useToday();
  const recentProducts = useInitialQuery(listRecentProducts);
  const [values, setValues] = useState(initialTreatment);
  const [withdrawalText, setWithdrawalText] = useState(
    String(initialTreatment.withdrawalDays ?? ''),
  );
  const [submitCount, setSubmitCount] = useState(0);

  const withdrawal = parseNumber(withdrawalText, NUMBER_RULES.withdrawalDays);
  const treatment = { ...values, withdrawalDays: withdrawal.value };
  const allErrors = { ...validateTreatment(treatment), withdrawalDays: withdrawal.error };
  const errors =
    treatment.product === '' && submitCount === 0
      ? { ...allErrors, product: undefined }
      : allErrors;
  const hasChanges =
    withdrawal.error !== undefined ||
    JSON.stringify(treatment) !== JSON.stringify(initialTreatment);

  const reportChange = useEffectEvent(() => {
    if (!hasErrors(allErrors)) onChange(trimTreatment(treatment));
  });
  useEffect(() => reportChange(), [values, withdrawalText]);

  function chooseRecentProduct(product: string): void {
    const recent = recentProducts.data?.find((candidate) => candidate.product === product);
    // A stray tap on a saved treatment's own product must not overwrite its dose and dates.
    const isSavedProduct = product === initialTreatment.product && product === treatment.product;
    if (!recent || isSavedProduct) return;
    setValues((current) => applyRecentProduct(current, recent, today));
    setWithdrawalText(String(recent.withdrawalDays ?? ''));
  }

  function submitTreatment(): void {
    setSubmitCount((count) => count + 1);
    if (!hasErrors(allErrors)) onSave();
  }

  function renderTextField(field: 'product' | 'dose' | 'batchNumber' | 'supplier'): ReactNode {
    return (
      <TextField
        label={TREATMENT_FIELD_LABELS[field]}
        isOptional={field !== 'product'}
        autoCorrect={false}
        value={treatment[field]}
        onChangeText={(text) => setValues((current) => ({ ...current, [field]: text }))}
        error={errors[field]}
      />
    );
  }

  return (
    <EditorFrame
      {...actions}
      subject="treatment"
      hasChanges={hasChanges}
      submitCount={submitCount}
      onSubmit={submitTreatment}
    >
      {recentProducts.data ? (
        <>
          {recentProducts.data.length > 0 && (
            <ChoiceGroup
              label="Recent products"
              variant="tile"
              options={recentProducts.data.map(({ product }) => ({
                value: product,
                label: product,
              }))}
              value={treatment.product}
              onChange={chooseRecentProduct}
            />
          )}
          {renderTextField('product')}
          {renderTextField('dose')}
          <TreatmentDates treatment={treatment} onChange={setValues} error={errors.endDate} />
          <Disclosure
            label="Batch, supplier and withdrawal"
            summary={joinDetails([
              treatment.batchNumber,
              treatment.supplier,
              withdrawal.value !== null && `Withdrawal ${formatCount(withdrawal.value, 'day')}`,
            ])}
            hasError={
              (errors.batchNumber ?? errors.supplier ?? errors.withdrawalDays) !== undefined
            }
          >
            {renderTextField('batchNumber')}
            {renderTextField('supplier')}
            <TextField
              label={TREATMENT_FIELD_LABELS.withdrawalDays}
              isOptional
              inputMode="numeric"
              value={withdrawalText}
              onChangeText={setWithdrawalText}
              error={errors.withdrawalDays}
            />
          </Disclosure>
        </>
      ) : (
        <LoadStatus {...recentProducts} />
      )}
    </EditorFrame>
  );
}
