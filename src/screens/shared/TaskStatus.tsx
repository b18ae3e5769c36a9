import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import type { FileTaskState } from '../../hooks/useFileTask';

export function TaskStatus({ task: { progress, outcome } }: { task: FileTaskState }): ReactNode {
  if (progress) return <ProgressBar {...progress} />;
  if (!outcome) return null;
  const { isError, title, detail } = outcome;
  return (
    <Banner
      isAlert
      icon={isError ? 'alert-circle' : 'check-circle'}
      topic={isError ? 'danger' : undefined}
      title={title}
      detail={detail}
    />
  );
}
