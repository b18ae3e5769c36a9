import type { Inspection } from '../../../domain/types';
import type { CareEntry } from '../../visitForm/CareEditor';
import type { FormControls } from '../../visitForm/formControls';

export interface StepProps {
  controls: FormControls;
  /** The hive's preceding full inspection. */
  previous: Inspection | null;
  onOpenCareEntry: (entry: CareEntry) => void;
}
