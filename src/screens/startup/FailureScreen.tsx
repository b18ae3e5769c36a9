import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { HexagonIcon } from '../../components/illustrations/HexagonIcon';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';

export interface FailureDescription {
  icon: IconName;
  title: string;
  message: string;
}

interface FailureScreenProps extends FailureDescription {
  onRetry: () => void;
  secondaryAction?: ReactNode;
}

export function FailureScreen({
  icon,
  title,
  message,
  onRetry,
  secondaryAction,
}: FailureScreenProps): ReactNode {
  const footer = (
    <>
      <Button label="Retry" icon="refresh" size="footer" onPress={onRetry} />
      {secondaryAction}
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollBody>
        <MessageView
          illustration={<HexagonIcon name={icon} topic="danger" />}
          title={title}
          message={message}
        />
      </ScrollBody>
    </Screen>
  );
}
