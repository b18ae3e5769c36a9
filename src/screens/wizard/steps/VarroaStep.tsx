import type { ReactNode } from 'react';

import type { StepProps } from './stepProps';
import { VarroaFields } from '../../visitForm/VarroaFields';

export function VarroaStep({ controls }: StepProps): ReactNode {
  return <VarroaFields label="Method" controls={controls} />;
}
