import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '../../context/DependencyContext';
import { useSettings } from '../../context/SettingsProvider';
import { DOUBLE_TAP_MS } from '../../theme/timing';

/** The delay shows the selection, and keeps a double tap from landing on the next step. */
export function useAutoAdvance(canAdvance: boolean, onAdvance: () => void): void {
  const { isScreenReaderEnabled } = useDependencies();
  const shouldAdvance = useSettings().isAutoAdvanceEnabled && canAdvance;
  const advanceStep = useEffectEvent(onAdvance);

  useEffect(() => {
    if (!shouldAdvance) return;
    let isCancelled = false;
    const timer = setTimeout(() => {
      void isScreenReaderEnabled().then((isEnabled) => {
        if (!isEnabled && !isCancelled) advanceStep();
      });
    }, DOUBLE_TAP_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isScreenReaderEnabled, shouldAdvance]);
}
