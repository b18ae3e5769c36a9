import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { SaveErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { FieldError } from '../../components/form/Field';
import { StepperRow } from '../../components/form/StepperRow';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useServices } from '../../context/DependencyContext';
import { useShowToast } from '../../context/ToastProvider';
import type { NamedHive } from '../../domain/apiary';
import { hasErrors } from '../../domain/fieldErrors';
import { formatCount } from '../../domain/formatting';
import { ACTION_LABELS, INSPECTION_KIND_LABELS } from '../../domain/labels';
import { describeSelection, hasMeasurement, validateQuickVisit } from '../../domain/quickVisit';
import type { Inspection } from '../../domain/types';
import {
  getVisibleErrors,
  hasUnsavedChanges,
  validateVisitForm,
  type VisitForm,
} from '../../domain/visitForm';
import { useCloseGuard } from '../../hooks/useCloseGuard';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { AppNavigation } from '../../navigation/routes';
import { editInspection, saveQuickVisit } from '../../services/inspectionService';
import type { CareEntry } from '../visitForm/CareEditor';
import { CareFields } from '../visitForm/CareFields';
import { bindNumberField, type FormUpdate } from '../visitForm/formControls';
import { NotesField } from '../visitForm/NotesField';
import { VarroaFields } from '../visitForm/VarroaFields';
import { VisitDateChip } from '../visitForm/VisitDateChip';

const INITIAL_HARVEST_KG = 10;

interface QuickVisitFormProps {
  initialVisit: Inspection;
  form: VisitForm;
  onUpdateForm: (update: FormUpdate) => void;
  hives: NamedHive[];
  hiveIds: string[];
  onPickHives: () => void;
  onOpenCareEntry: (entry: CareEntry) => void;
}

export function QuickVisitForm({
  initialVisit,
  form,
  onUpdateForm,
  hives,
  hiveIds,
  onPickHives,
  onOpenCareEntry,
}: QuickVisitFormProps): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const services = useServices();
  const showToast = useShowToast();
  const [submitCount, setSubmitCount] = useState(0);
  const { runSaveOnce, hasFailed } = useSaveAction();
  const { requestClose, discardDialog } = useCloseGuard(hasUnsavedChanges(form, initialVisit), () =>
    navigation.pop(),
  );

  const visit = form.inspection;
  const isEditing = visit.status === 'complete';
  const errors = getVisibleErrors(form, submitCount);
  const controls = { form, errors, applyEdit: onUpdateForm, applyChoice: onUpdateForm };
  const visitError = validateQuickVisit(visit, hiveIds.length);
  // Entered measurements stay visible after more hives are chosen, so that they can be cleared.
  const hasMeasurementFields =
    hiveIds.length === 1 || hasMeasurement(visit) || errors.harvestKg !== undefined;
  const newVisitLabel =
    hiveIds.length === 1 ? 'Save visit' : `Save for ${formatCount(hiveIds.length, 'hive')}`;

  function submitVisit(): void {
    setSubmitCount((count) => count + 1);
    if (visitError !== undefined || hasErrors(validateVisitForm(form))) return;
    runSaveOnce(async () => {
      await (isEditing
        ? editInspection(services, visit)
        : saveQuickVisit(services, visit, hiveIds));
      showToast(
        hiveIds.length === 1 ? 'Visit saved' : `Saved for ${formatCount(hiveIds.length, 'hive')}`,
      );
      navigation.pop();
    });
  }

  const header = (
    <ScreenHeader
      isForm
      title={INSPECTION_KIND_LABELS.quick}
      onBack={requestClose}
      action={<VisitDateChip inspectedOn={visit.inspectedOn} applyEdit={onUpdateForm} />}
    />
  );
  const footer = (
    <>
      {hasFailed && <SaveErrorBanner onRetry={submitVisit} />}
      {submitCount > 0 && visitError !== undefined && !hasErrors(errors) && (
        <FieldError message={visitError} />
      )}
      <Button
        label={isEditing ? ACTION_LABELS.saveChanges : newVisitLabel}
        icon="check"
        size="footer"
        onPress={submitVisit}
      />
      <DoubleTapGuard />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollBody submitCount={submitCount}>
        <RowGroup>
          <ListRow
            icon={TOPIC_ICONS.hive}
            {...describeSelection(hives, hiveIds)}
            onPress={isEditing ? undefined : onPickHives}
          />
        </RowGroup>
        <CareFields inspection={visit} onOpenEntry={onOpenCareEntry} />
        {hasMeasurementFields && (
          <>
            <VarroaFields label="Mite test" controls={controls} />
            <RowGroup>
              <StepperRow
                {...bindNumberField(controls, 'harvestKg', INITIAL_HARVEST_KG)}
                unit="kg"
              />
            </RowGroup>
          </>
        )}
        <NotesField controls={controls} />
      </ScrollBody>
      {discardDialog}
    </Screen>
  );
}
