import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { TaskStatus } from './TaskStatus';
import { Button, ButtonRow } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFileTask, type FileTask } from '../../hooks/useFileTask';

export interface FileAction {
  label: string;
  icon: IconName;
  task: FileTask;
}

interface FileTaskScreenProps {
  title: string;
  primaryAction: FileAction;
  secondaryAction: FileAction;
  headerAction?: FileAction;
  /** Hides the actions, because there is nothing to export. */
  isEmpty?: boolean;
  children: ReactNode;
}

/** A screen whose buttons write a file, with the progress and outcome shown above them. */
export function FileTaskScreen({
  title,
  primaryAction,
  secondaryAction,
  headerAction,
  isEmpty,
  children,
}: FileTaskScreenProps): ReactNode {
  const navigation = useNavigation();
  const { startTask, ...taskState } = useFileTask();

  function renderButton(
    { label, icon, task }: FileAction,
    variant: 'primary' | 'secondary',
  ): ReactNode {
    return (
      <Button
        label={label}
        icon={icon}
        variant={variant}
        size="footer"
        flex={variant === 'primary' ? 1.25 : 1}
        isDisabled={taskState.progress !== null}
        onPress={() => startTask(task)}
      />
    );
  }

  const headerButton = headerAction && !isEmpty && (
    <IconButton
      icon={headerAction.icon}
      label={headerAction.label}
      onPress={() => startTask(headerAction.task)}
    />
  );
  const footer = !isEmpty && (
    <>
      <TaskStatus task={taskState} />
      <ButtonRow>
        {renderButton(secondaryAction, 'secondary')}
        {renderButton(primaryAction, 'primary')}
      </ButtonRow>
    </>
  );
  return (
    <Screen
      header={
        <ScreenHeader title={title} onBack={() => navigation.goBack()} action={headerButton} />
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
