import * as fc from 'fast-check';

import { defineOperation, defineTargetedOperation, listActiveHives } from './defineOperation';
import { buildHive } from '../../dev/scenarios/records';
import { addCalendarDays, toCalendarDate } from '../../src/domain/dates';
import { toHiveInput } from '../../src/domain/hiveInput';
import {
  addHive,
  archiveHive,
  deleteHive,
  editHive,
  moveNextCheck,
  renameYard,
  restoreHive,
} from '../../src/services/hiveService';
import { createId } from '../../src/services/ids';
import { archiveReasonArbitrary } from '../support/arbitraries';

const yardNameArbitrary = fc.constantFrom(null, 'Orchard', 'Meadow');
const createUniqueName = createId;

export const addHiveOperation = defineOperation(
  'addHive',
  [yardNameArbitrary],
  async ({ services, model }, yardName) => {
    const name = createUniqueName();
    const id = await addHive(services, toHiveInput({ name, yardName }));
    const createdAt = services.getCurrentTime().toISOString();
    model.hives.push(buildHive(name, { id, createdAt, yardId: undefined, yardName }));
  },
);

export const HIVE_OPERATIONS = [
  addHiveOperation,

  defineTargetedOperation(
    'editHive',
    listActiveHives,
    [yardNameArbitrary],
    async ({ services }, hive, yardName) => {
      const changes = { name: createUniqueName(), note: 'Blue box', yardName, queenYear: 2026 };
      await editHive(services, hive.id, toHiveInput(changes));
      Object.assign(hive, changes);
    },
  ),

  defineTargetedOperation(
    'archiveHive',
    listActiveHives,
    [archiveReasonArbitrary],
    async ({ services, model }, hive, archiveReason) => {
      await archiveHive(services, hive.id, archiveReason);
      const archivedOn = toCalendarDate(services.getCurrentTime());
      Object.assign(hive, {
        status: 'archived',
        archivedOn,
        archiveReason,
        nextCheckAt: null,
        isNextCheckManual: true,
      });
      const inspections = model.inspections.filter(
        ({ hiveId, status }) => hiveId === hive.id && status === 'complete',
      );
      for (const treatment of inspections.flatMap(({ treatments }) => treatments))
        treatment.hasReminder = false;
    },
  ),

  defineTargetedOperation(
    'restoreHive',
    (model) => model.listHives('archived'),
    [],
    async ({ services }, hive) => {
      await restoreHive(services, hive.id, hive.name);
      Object.assign(hive, { status: 'active', archivedOn: null, archiveReason: null });
    },
  ),

  defineTargetedOperation(
    'deleteHive',
    (model) => model.hives,
    [],
    async ({ services, model }, hive) => {
      await deleteHive(services, hive.id);
      model.hives = model.hives.filter((other) => other !== hive);
      model.removeInspections(({ hiveId }) => hiveId === hive.id);
    },
  ),

  defineTargetedOperation(
    'moveNextCheck',
    listActiveHives,
    [fc.option(fc.nat(20))],
    async ({ services }, hive, dayCount) => {
      const nextCheckAt =
        dayCount === null
          ? null
          : addCalendarDays(toCalendarDate(services.getCurrentTime()), dayCount);
      await moveNextCheck(services, hive.id, nextCheckAt);
      Object.assign(hive, { nextCheckAt, isNextCheckManual: true });
    },
  ),

  defineOperation('renameYard', [], async ({ services, model, device }) => {
    const [yard] = (await device.readLogbook()).yards;
    if (!yard) return;
    const name = createUniqueName();
    await renameYard(services, yard.id, name);
    for (const hive of model.hives.filter(({ yardName }) => yardName === yard.name))
      hive.yardName = name;
  }),
];
