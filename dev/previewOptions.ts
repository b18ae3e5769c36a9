import { SCENARIO_NAMES } from './scenarios/scenarios';

const FAULT_NAMES = ['newer-database', 'disk-full', 'render-error'] as const;

const searchParams = new URLSearchParams(location.search);

export const previewOptions = {
  /** Undefined for a fresh install. */
  scenario: SCENARIO_NAMES.find((name) => name === searchParams.get('scenario')),
  seed: Number(searchParams.get('seed') ?? 1),
  fontScale: Number(searchParams.get('fontScale') ?? 1),
  fault: FAULT_NAMES.find((name) => name === searchParams.get('fault')),
};
