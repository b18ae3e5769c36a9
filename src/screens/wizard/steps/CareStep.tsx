import type { ReactNode } from 'react';

import type { StepProps } from './stepProps';
import { CareFields } from '../../visitForm/CareFields';

export function CareStep({ controls, onOpenCareEntry }: StepProps): ReactNode {
  return <CareFields inspection={controls.form.inspection} onOpenEntry={onOpenCareEntry} />;
}
