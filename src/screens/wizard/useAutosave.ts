import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '../../context/DependencyContext';
import type { Inspection } from '../../domain/types';
import { createDraftWriter } from '../../services/draftService';

interface Autosave {
  hasFailed: boolean;
  retrySave: () => void;
  /** Resolves, once the latest write has settled, to whether it succeeded. */
  waitUntilSaved: () => Promise<boolean>;
}

interface AutosaveOptions {
  isEnabled: boolean;
  isStored: boolean;
}

/** Writes the draft in the background after each change of `inspection` or `stepIndex`. */
export function useAutosave(
  inspection: Inspection,
  stepIndex: number,
  { isEnabled, isStored }: AutosaveOptions,
): Autosave {
  const services = useServices();
  const [writeDraft] = useState(() => createDraftWriter(services, { isStored }));
  const [hasFailed, setHasFailed] = useState(false);
  const latestWriteRef = useRef(Promise.resolve(true));

  const saveDraft = useCallback(() => {
    const write = writeDraft({ ...inspection, stepIndex }).then(
      () => true,
      () => false,
    );
    latestWriteRef.current = write;
    void write.then((isSaved) => setHasFailed(!isSaved));
  }, [inspection, stepIndex, writeDraft]);

  useEffect(() => {
    if (isEnabled) saveDraft();
  }, [isEnabled, saveDraft]);

  return { hasFailed, retrySave: saveDraft, waitUntilSaved: () => latestWriteRef.current };
}
