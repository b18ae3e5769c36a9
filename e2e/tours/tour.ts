import type { Preview } from '../support/Preview';

/** A walk through screens and states. The screenshots and the layout tests share these. */
export interface Tour {
  name: string;
  /** Replaces the sample hives. An empty name gives a fresh install. */
  scenario?: string;
  /** `capture` waits for `visibleText`, then photographs or checks the screen. */
  run: (
    app: Preview,
    capture: (stateName: string, visibleText: string | RegExp) => Promise<void>,
  ) => Promise<void>;
}
