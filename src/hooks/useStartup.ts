import { loadAsync as loadFontsAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { NewerSchemaError, StorageWriteError } from '../db/errors';
import { getSettings } from '../db/settingsRepository';
import type { Settings } from '../domain/types';
import type { AppDependencies } from '../services/appDependencies';
import { openServiceContext, type ServiceContext } from '../services/serviceContext';
import { FONT_ASSETS } from '../theme/fonts';

export type StartupFailure = 'unreadable' | 'newerSchema' | 'storageFull';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; services: ServiceContext; settings: Settings }
  | { status: 'failed'; failure: StartupFailure };

function classifyFailure(error: unknown): StartupFailure {
  if (error instanceof NewerSchemaError) return 'newerSchema';
  return error instanceof StorageWriteError ? 'storageFull' : 'unreadable';
}

async function loadStartupState(servicesPromise: Promise<ServiceContext>): Promise<StartupState> {
  try {
    const services = await servicesPromise;
    return { status: 'ready', services, settings: await services.database.runQuery(getSettings) };
  } catch (error) {
    return { status: 'failed', failure: classifyFailure(error) };
  }
}

/** Opens the database and loads the fonts. The database is closed while the state is 'failed'. */
export function useStartup(dependencies: AppDependencies): {
  state: StartupState;
  restart: () => void;
} {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const servicesPromise = openServiceContext(dependencies, () => {
      void applyState({ status: 'failed', failure: 'unreadable' });
    });

    function closeDatabase(): Promise<void> {
      // A database that failed to open has nothing to close.
      return servicesPromise.then(({ database }) => database.close()).catch(() => undefined);
    }

    async function applyState(nextState: StartupState): Promise<void> {
      if (nextState.status === 'failed') await closeDatabase();
      if (isCurrent) setState(nextState);
    }

    // The system font is a usable substitute, so a font error must not block the logbook.
    const fontsPromise = loadFontsAsync(FONT_ASSETS).catch(() => undefined);
    void Promise.all([loadStartupState(servicesPromise), fontsPromise]).then(([nextState]) =>
      applyState(nextState),
    );

    return () => {
      isCurrent = false;
      void closeDatabase();
    };
  }, [dependencies, attemptCount]);

  function restart(): void {
    setState({ status: 'loading' });
    setAttemptCount((count) => count + 1);
  }

  return { state, restart };
}
