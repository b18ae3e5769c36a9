import type { Preview } from '../support/Preview';

/** A sequence of screens and states. The screenshots and the layout tests share these. */
export interface Flow {
  name: string;
  /** Replaces the sample hives. An empty name gives a fresh install. */
  scenario?: string;
  /** `capture` waits for `visibleText`, then takes a screenshot or checks the layout. */
  run: (
    app: Preview,
    capture: (stateName: string, visibleText: string | RegExp) => Promise<void>,
  ) => Promise<void>;
}
