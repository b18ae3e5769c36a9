import * as fc from 'fast-check';

import { defineOperation, defineTargetedOperation, listActiveHives } from './defineOperation';
import { buildDraft } from '../../dev/scenarios/records';
import { addCalendarDays, toCalendarDate } from '../../src/domain/dates';
import { setInspectionDate, toCompleteInspection } from '../../src/domain/inspection';
import { createDraftWriter, discardDraft } from '../../src/services/draftService';
import { createId } from '../../src/services/ids';
import {
  completeInspection,
  deleteInspection,
  editInspection,
  saveQuickVisit,
} from '../../src/services/inspectionService';
import {
  inspectionValuesArbitrary,
  quickVisitValuesArbitrary,
  reminderDaysArbitrary,
} from '../support/arbitraries';

const daysAgoArbitrary = fc.oneof(fc.constant(0), fc.nat(20));
const listEditableVisits = (model) => model.listEditableVisits();
const listDrafts = (model) => model.inspections.filter(({ status }) => status === 'draft');

function backdateInspection(inspection, daysAgo, now) {
  return setInspectionDate(inspection, addCalendarDays(toCalendarDate(now), -daysAgo), now);
}

function fillDraft({ services, model }, hive, values) {
  return buildDraft(hive, services.getCurrentTime(), {
    ...values,
    id: model.findDraft(hive.id)?.id ?? createId(),
  });
}

/** The service generates the ids of each copy, so they alone are taken from the stored record. */
function copyStoredIds(visit, { id, feedings, treatments }) {
  const copyChildIds = (children, storedChildren) =>
    children.map((child, index) => ({ ...child, id: storedChildren[index].id, inspectionId: id }));
  return {
    ...visit,
    id,
    feedings: copyChildIds(visit.feedings, feedings),
    treatments: copyChildIds(visit.treatments, treatments),
  };
}

export const VISIT_OPERATIONS = [
  defineTargetedOperation(
    'autosave',
    listActiveHives,
    [inspectionValuesArbitrary],
    async (simulation, hive, values) => {
      const { services, model } = simulation;
      const draft = fillDraft(simulation, hive, values);
      const writeDraft = createDraftWriter(services, {
        isStored: model.findDraft(hive.id) !== undefined,
      });
      await writeDraft(draft);
      model.upsertInspection(draft);
      simulation.lastAutosave = { services, draft, writeDraft };
    },
  ),

  defineOperation('lateAutosave', [], async ({ services, model, lastAutosave }) => {
    if (lastAutosave?.services !== services) return;
    const { draft, writeDraft } = lastAutosave;
    if (model.findDraft(draft.hiveId)?.id !== draft.id)
      await writeDraft({ ...draft, notes: 'Late' });
  }),

  defineTargetedOperation('discardDraft', listDrafts, [], async ({ services, model }, draft) => {
    await discardDraft(services, draft.id);
    model.removeInspections(({ id }) => id === draft.id);
  }),

  defineTargetedOperation(
    'completeInspection',
    listActiveHives,
    [inspectionValuesArbitrary, daysAgoArbitrary, reminderDaysArbitrary],
    async (simulation, hive, values, daysAgo, reminderDays) => {
      const { services, model } = simulation;
      const now = services.getCurrentTime();
      const draft = backdateInspection(fillDraft(simulation, hive, values), daysAgo, now);
      await completeInspection(services, draft, reminderDays);
      const inspection = toCompleteInspection({ ...draft, reminderDays }, now);
      model.upsertInspection(inspection);
      model.applyReminderChoice(inspection);
    },
  ),

  defineTargetedOperation(
    'editInspection',
    listEditableVisits,
    [daysAgoArbitrary],
    async ({ services, model }, visit, daysAgo) => {
      const now = services.getCurrentTime();
      const changes = { notes: 'Edited', treatments: visit.treatments.slice(0, 1) };
      const editedVisit = toCompleteInspection(
        { ...backdateInspection(visit, daysAgo, now), ...changes },
        now,
      );
      await editInspection(services, editedVisit);
      model.upsertInspection(editedVisit);
      const hasNewDate = editedVisit.inspectedOn !== visit.inspectedOn;
      if (hasNewDate && visit.reminderDays && !model.getHive(visit.hiveId).isNextCheckManual)
        model.applyReminderChoice(editedVisit);
    },
  ),

  defineTargetedOperation(
    'deleteInspection',
    listEditableVisits,
    [],
    async ({ services, model }, visit) => {
      await deleteInspection(services, visit.id);
      model.removeInspections(({ id }) => id === visit.id);
    },
  ),

  defineOperation(
    'saveQuickVisit',
    [quickVisitValuesArbitrary],
    async ({ services, model, device }, values) => {
      const now = services.getCurrentTime();
      const hiveIds = listActiveHives(model)
        .slice(0, 3)
        .map(({ id }) => id);
      const template = buildDraft({ id: '' }, now, { ...values, kind: 'quick' });
      await saveQuickVisit(services, template, hiveIds);
      const { inspections } = await device.readLogbook();
      for (const hiveId of hiveIds) {
        const storedVisit = inspections.findLast((inspection) => inspection.hiveId === hiveId);
        model.upsertInspection(
          copyStoredIds(toCompleteInspection({ ...template, hiveId }, now), storedVisit),
        );
      }
    },
  ),
];
