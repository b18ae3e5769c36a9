import { createSampleScenario } from './sampleScenario';
import { TEXT_LIMITS } from '../../src/domain/limits';
import type { Logbook } from '../../src/domain/types';

const FILLER =
  ' by the Königsberger lime trees, west of the old mill pond and the long hawthorn hedge.';

function padText(text: string, length: number): string {
  return `${text.padEnd(length - 1, FILLER)}s`;
}

/** The sample scenario with every text at its maximum length. */
export function createLongTextScenario(now: Date): Logbook {
  const { settings, yards, hives, inspections } = createSampleScenario(now);
  return {
    settings,
    yards: yards.map((yard) => ({ ...yard, name: padText(yard.name, TEXT_LIMITS.name) })),
    hives: hives.map((hive) => ({
      ...hive,
      name: padText(hive.name, TEXT_LIMITS.name),
      note: padText(hive.note ?? 'Stands', TEXT_LIMITS.hiveNote),
    })),
    inspections: inspections.map((inspection) => ({
      ...inspection,
      notes: padText(inspection.notes || 'Foraging', TEXT_LIMITS.notes),
      treatments: inspection.treatments.map((treatment) => ({
        ...treatment,
        product: padText(treatment.product, TEXT_LIMITS.product),
        dose: padText(treatment.dose, TEXT_LIMITS.dose),
        batchNumber: treatment.batchNumber.padEnd(TEXT_LIMITS.batchNumber, '0123456789'),
        supplier: padText(treatment.supplier || 'The shop', TEXT_LIMITS.supplier),
      })),
    })),
  };
}
