import { generateScenario } from './generatedScenario';
import { createLongTextScenario } from './longTextScenario';
import { createSampleScenario } from './sampleScenario';
import type { Logbook } from '../../src/domain/types';

export const SCENARIO_NAMES = ['sample', 'long-text', 'baseline', 'large'] as const;

export function createScenario(
  name: (typeof SCENARIO_NAMES)[number],
  now: Date,
  seed: number,
): Logbook {
  switch (name) {
    case 'sample':
      return createSampleScenario(now);
    case 'long-text':
      return createLongTextScenario(now);
    case 'baseline':
      return generateScenario({ hiveCount: 25, visitCount: 2500, longestHistory: 100 }, now, seed);
    case 'large':
      return generateScenario(
        { hiveCount: 250, visitCount: 25_000, longestHistory: 1000 },
        now,
        seed,
      );
  }
}
