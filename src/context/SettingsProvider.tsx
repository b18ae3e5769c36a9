import { createContext, useCallback, useState, type ReactNode } from 'react';

import { AppTheme } from './AppTheme';
import { useRequiredContext } from './useRequiredContext';
import type { Settings } from '../domain/types';

type ApplySettings = (changes: Partial<Settings>) => void;

const SettingsContext = createContext<Settings | null>(null);
const ApplySettingsContext = createContext<ApplySettings | null>(null);

interface SettingsProviderProps {
  initialSettings: Settings;
  children: ReactNode;
}

/** Holds a copy of the stored settings, and themes the app by them. */
export function SettingsProvider({ initialSettings, children }: SettingsProviderProps): ReactNode {
  const [settings, setSettings] = useState(initialSettings);
  const applySettings = useCallback<ApplySettings>(
    (changes) => setSettings((current) => ({ ...current, ...changes })),
    [],
  );
  return (
    <SettingsContext value={settings}>
      <ApplySettingsContext value={applySettings}>
        <AppTheme appearance={settings.appearance}>{children}</AppTheme>
      </ApplySettingsContext>
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

/** Returns the function to call after a change to the settings has been committed. */
export function useApplySettings(): ApplySettings {
  return useRequiredContext(ApplySettingsContext, 'ApplySettingsContext');
}
