import { useRef, useState } from 'react';

import type { ProgressListener } from '../domain/progress';

export interface TaskOutcome {
  isError: boolean;
  title: string;
  detail?: string;
}

export interface FileTask {
  progressLabel: string;
  /** Resolves to the confirmation to show, or null when there is nothing to confirm. */
  run: (onProgress: ProgressListener) => Promise<string | null>;
  describeFailure: (error: unknown) => Omit<TaskOutcome, 'isError'>;
}

export interface FileTaskState {
  progress: { label: string; fraction: number } | null;
  outcome: TaskOutcome | null;
}

/** Runs one backup, restore or export at a time, and tracks its progress and outcome. */
export function useFileTask(): FileTaskState & { startTask: (task: FileTask) => void } {
  const [state, setState] = useState<FileTaskState>({ progress: null, outcome: null });
  const isRunningRef = useRef(false);

  async function runTask({ progressLabel: label, run, describeFailure }: FileTask): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    const reportProgress: ProgressListener = (fraction) =>
      setState({ progress: { label, fraction }, outcome: null });
    reportProgress(0);
    const outcome = await run(reportProgress).then(
      (confirmation) => (confirmation === null ? null : { isError: false, title: confirmation }),
      (error: unknown) => ({ isError: true, ...describeFailure(error) }),
    );
    setState({ progress: null, outcome });
    isRunningRef.current = false;
  }

  return { ...state, startTask: (task) => void runTask(task) };
}
