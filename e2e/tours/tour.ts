import type { Preview } from '../support/Preview';

/** A walk through screens and states. The screenshots and the layout tests share these. */
export interface Tour {
  name: string;
  /** Starts from a fresh install and not from the sample hives. */
  isFreshInstall?: boolean;
  /** `capture` waits for `visibleText`, then photographs or checks the screen. */
  run: (
    app: Preview,
    capture: (stateName: string, visibleText: string | RegExp) => Promise<void>,
  ) => Promise<void>;
}
