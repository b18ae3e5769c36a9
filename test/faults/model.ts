import { addCalendarDays, toLocalInstant } from '../../src/domain/dates';

/** What the logbook must hold, by the product's rules, kept without the database or the services. */
export class LogbookModel {
  hives = [];
  inspections = [];

  constructor(settings) {
    this.settings = settings;
  }

  clone() {
    return Object.assign(new LogbookModel(), JSON.parse(JSON.stringify(this)));
  }

  listHives(status) {
    return this.hives.filter((hive) => hive.status === status);
  }

  getHive(hiveId) {
    return this.hives.find(({ id }) => id === hiveId);
  }

  findDraft(hiveId) {
    return this.inspections.find((record) => record.hiveId === hiveId && record.status === 'draft');
  }

  listEditableVisits() {
    return this.inspections.filter(
      ({ status, hiveId }) => status === 'complete' && this.getHive(hiveId).status === 'active',
    );
  }

  removeInspections(isRemoved) {
    this.inspections = this.inspections.filter((inspection) => !isRemoved(inspection));
  }

  upsertInspection(inspection) {
    this.removeInspections(({ id }) => id === inspection.id);
    this.inspections.push(inspection);
  }

  applyReminderChoice({ hiveId, inspectedAt, inspectedOn, reminderDays }) {
    const hasLaterInspection = this.listEditableVisits().some(
      (other) =>
        other.hiveId === hiveId && other.kind === 'full' && other.inspectedAt > inspectedAt,
    );
    if (hasLaterInspection) return;
    Object.assign(this.getHive(hiveId), {
      nextCheckAt: reminderDays && addCalendarDays(inspectedOn, reminderDays),
      isNextCheckManual: false,
    });
  }

  listExpectedReminders(now) {
    const nextChecks = this.hives.map(({ id, name, nextCheckAt }) => [
      id,
      `Time to check ${name}`,
      nextCheckAt,
    ]);
    const treatmentEnds = this.listEditableVisits().flatMap(({ hiveId, treatments }) =>
      treatments.map(({ id, product, hasReminder, endDate }) => [
        id,
        `${product} ends today in ${this.getHive(hiveId).name}`,
        hasReminder && endDate,
      ]),
    );
    return [...nextChecks, ...treatmentEnds]
      .filter(([, , date]) => date)
      .map(([id, title, date]) => ({
        id,
        title,
        fireAt: toLocalInstant(date, this.settings.reminderHour, this.settings.reminderMinute),
      }))
      .filter(({ fireAt }) => fireAt > now);
  }
}
